export const sync = {
  title: 'Backup and sync',
};
