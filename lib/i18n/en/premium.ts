export const premium = {
  title: 'Folga Premium',
};
