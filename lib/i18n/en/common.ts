export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  retry: 'Try again',
  save: 'Save',
  undo: 'Undo',
  amount: 'Amount',
  addCommitment: 'Add commitment',
  defaultProfileName: 'Me',
  previousYear: 'Previous year',
  nextYear: 'Next year',
  chooseYear: 'Choose the year, now {{year}}',
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you typed won’t be saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
};

export const tabs = {
  index: 'Dashboard',
  timeline: 'Timeline',
  commitments: 'Commitments',
  settings: 'Settings',
};

export const calendar = {
  monthNames: [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
  ],
  weekdayNames: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  month: '{{month}} {{year}}',
  shortDate: '{{month}} {{day}}',
  weekdayDate: '{{weekday}}, {{month}} {{day}}',
  fullDate: '{{month}} {{day}}, {{year}}',
};

export const commitmentType = {
  recurring: 'Recurring',
  installment: 'Installment',
  oneoff: 'One-off',
  variable: 'Variable',
};

export const category = {
  housing: 'Housing',
  utilities: 'Utilities',
  subscription: 'Subscription',
  loan: 'Loan',
  card: 'Card',
  education: 'Education',
  health: 'Health',
  other: 'Other',
};

export const band = {
  green: 'Comfortable',
  yellow: 'Keep an eye',
  coral: 'Tight',
  red: 'Over income',
};

export const currency = {
  BRL: 'Brazilian real',
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  CHF: 'Swiss franc',
  MXN: 'Mexican peso',
  ARS: 'Argentine peso',
};

export const amountError = {
  required: 'Enter an amount.',
  negative: 'Enter the amount without a minus sign.',
  decimals: 'Use at most two decimals, like 2,000.50.',
  malformed: 'Use only numbers, like 1,234.56.',
  tooSmall: 'The amount must be at least 0.01.',
  tooLarge: 'The amount can be at most 9,999,999.99.',
};

export const errors = {
  saveFailed: 'Couldn’t save. Check your phone’s free space and try again.',
  readOnly: 'This commitment is read-only on the free plan.',
  startupTitle: 'Couldn’t open your data',
  startupMessage: 'Nothing was erased. Check your phone’s free space and try again.',
  renderTitle: 'Something went wrong',
  renderMessage: 'This screen couldn’t be shown. Everything you saved is safe.',
  notFoundTitle: 'Nothing here',
  notFoundMessage: 'This link doesn’t lead anywhere in Folga.',
  openDashboard: 'Go to the Dashboard',
};

export const noCommitments = {
  addFirst: 'Add your first commitment',
  templatesTitle: 'Or start from one of these',
  dashboard: {
    title: 'Nothing planned yet',
    message: 'Start with a bill you pay every month.',
  },
  timeline: {
    title: 'Your months are clear',
    message: 'Add a bill and see it land on every month ahead.',
  },
  commitments: {
    title: 'No commitments yet',
    message: 'Bills, subscriptions and installments all live here.',
  },
};

export const template = {
  rent: 'Rent',
  electricity: 'Electricity',
  internet: 'Internet',
  cardPurchase: 'Card purchase',
  carFinancing: 'Car financing',
};
