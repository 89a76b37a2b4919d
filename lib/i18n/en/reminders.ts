export const reminders = {
  title: 'Reminders',
  channelName: 'Due dates',
  off: 'Off',
  enable: {
    undetermined: 'Turn on reminders',
    denied: 'Open system settings',
  },
  deniedHint:
    'In system settings, open Notifications and turn them on for Folga. Reminders resume when you come back.',
  actionFailed: 'Your phone didn’t respond. Try again.',
  notification: {
    due: '{{name}} is due {{when}}',
    autoPay: '{{name}} will be debited {{when}}',
    today: 'today',
    tomorrow: 'tomorrow',
    inDays: 'in {{dayCount}} days',
  },
  response: {
    alreadyPaid: '{{name}} is already paid.',
    missing: 'That payment is no longer in your plan.',
    lockedProfile: '{{name}} is in the profile {{profile}}. Switching profiles needs Premium.',
  },
  prompt: {
    title: 'Want a heads-up?',
    message: 'Get a reminder before each bill is due.',
    decline: 'Not now',
  },
  status: {
    onTitle: 'Reminders are on',
    offTitle: 'Reminders are off',
    granted: 'Each commitment sets how many days ahead you hear about it.',
    undetermined: 'Get a heads-up before each bill is due.',
    denied: 'Allow notifications to get a heads-up before each bill is due.',
  },
  failure: {
    title: 'Reminders weren’t updated',
    message: 'Some may be missing or out of date.',
  },
  time: {
    title: 'Reminder time',
    hour: 'Hour',
    minute: 'Minute',
    hourOption: 'Hour {{value}}',
    minuteOption: 'Minute {{value}}',
    save: 'Remind me at {{time}}',
  },
  exactAlarm: {
    title: 'Deliver on time',
    description: 'Without “Alarms & reminders”, Android can be up to an hour late.',
  },
  test: {
    send: 'Send a test reminder',
    sent: 'Sent. Check your notifications.',
    title: 'Hi from Capi',
    body: 'Your reminders will arrive just like this.',
  },
  upcoming: {
    title: 'Upcoming reminders',
    due: 'Due {{date}}',
    showMore: 'Show more',
    emptyTitle: 'Nothing to remind you of',
    emptyMessage: 'When a payment is coming up, its reminder shows here.',
  },
};
