export const editor = {
  title: 'New commitment',
};
