export const widget = {
  caption: '{{month}} committed',
  nextDue: 'Next due',
  emptyMessage: 'Tap to add a bill',
  errorMessage: 'Tap to open Folga',
};
