export const reports = {
  title: 'Export',
};
