export const income = {
  title: 'Monthly income',
};
