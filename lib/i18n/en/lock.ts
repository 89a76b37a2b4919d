export const lock = {
  title: 'App lock',
  modes: { none: 'Off', pin: 'PIN', biometric: 'Biometrics' },
  saveFailed: 'Couldn’t change the lock. It stays as it was. Try again.',
  pin: {
    label: 'PIN',
    wrong_one: 'Wrong PIN. {{count}} try left.',
    wrong_other: 'Wrong PIN. {{count}} tries left.',
    blocked: 'Too many tries. Try again in {{seconds}} s.',
    blockedAnnouncement: 'Too many tries. Try again in half a minute.',
  },
  unlock: {
    title: 'Welcome back',
    blockedTitle: 'Take a breath',
    instruction: 'Enter your PIN to wake Capi',
    promptTitle: 'Unlock Folga',
  },
  biometrics: {
    use: { generic: 'Use biometrics', faceId: 'Use Face ID', touchId: 'Use Touch ID' },
    usePin: 'Use PIN',
    available: 'Your PIN always works too',
    unavailable: 'Set it up in your phone’s settings first',
    notConfirmed: 'Biometrics weren’t confirmed. Folga keeps asking for your PIN.',
  },
  unreadable: {
    title: 'Couldn’t check the lock',
    message:
      'Your phone’s secure storage isn’t answering, so Folga stays closed. If trying again doesn’t help, restart the phone.',
  },
  forgot: {
    title: 'Forgot PIN?',
    message:
      'We never receive your PIN, so we can’t look it up or reset it. Here’s what you can do.',
    biometricsTitle: 'Get in with biometrics',
    biometricsMessage: 'Then choose a new PIN in Settings, under App lock. You lose nothing.',
    reinstallTitle: 'Reinstall Folga',
    reinstallMessage: 'That removes the PIN and erases all your Folga data on this phone.',
    restoreTitle: 'Had backup and sync on?',
    restoreMessage: 'Sign in after reinstalling, and your cloud copy comes back.',
    back: 'Back to the PIN',
  },
  authentication: {
    title: 'Confirm it’s you',
    instruction: 'Enter your current PIN',
  },
  setup: {
    choose: {
      title: 'Choose a PIN',
      subtitle: 'Step 1 of 2',
      label: 'New PIN',
      instruction: 'Remember it: it can’t be recovered',
    },
    confirm: {
      title: 'Confirm your PIN',
      subtitle: 'Step 2 of 2',
      label: 'Repeat the PIN',
      instruction: 'Enter the same PIN once more',
    },
    saved: 'PIN saved',
    mismatch: 'The PINs didn’t match. Choose one again.',
    length: 'PIN length',
    digits: '{{length}} digits',
    restart: 'Choose another PIN',
  },
  intro: {
    title: 'For your eyes only',
    message: 'Capi naps on your numbers until you come back.',
    timeoutTitle: 'A PIN or biometrics',
    timeoutMessage: 'On opening, and after a minute away',
    amountsTitle: 'Discreet reminders',
    amountsMessage: 'No amounts in notifications or the widget',
    switcherTitle: 'No peeking',
    switcherMessage: 'Folga is hidden in your recent apps',
    enable: 'Set a PIN',
  },
  settings: {
    enabledTitle: 'The lock is on',
    enabledMessage: 'Folga locks when it opens and after a minute away.',
    unlockSection: 'Unlocking',
    changePin: 'Change PIN',
    outsideSection: 'Outside the app',
    showAmounts: 'Show amounts',
    showAmountsDescription: 'In notifications and the widget',
    outsideFootnote: 'Names and due dates always show there.',
    remove: 'Turn off the lock',
    removed: 'The lock is off',
  },
};

export const deleteAllData = {
  label: 'Delete all data',
  title: 'Delete all data?',
  message:
    'Erases every profile, commitment, payment, reminder and setting from this phone. It can’t be undone.',
  cloudNote:
    'You’ll be signed out, and your cloud copy stays. To remove it too, first use “Delete account” in Backup and sync.',
  subscriptionNote: 'This doesn’t cancel your subscription.',
  confirm: 'Delete everything',
  succeeded: 'Your data was deleted from this phone',
  failed: 'Couldn’t delete your data. It’s still on this phone. Try again.',
  compactionFailed: 'Your data was deleted, but traces may remain. Uninstall Folga to remove them.',
};
