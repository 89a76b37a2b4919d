export const legal = {
  terms: {
    title: 'Terms of use',
    summary: 'Folga helps you plan. Your data is yours, and you can cancel Premium any time.',
    sections: [
      {
        heading: 'What Folga does',
        body: 'Folga adds up what you enter. It doesn’t connect to banks, pay bills or give financial advice. Due dates and holidays are estimates, and your phone can delay a reminder, so go by the bill itself.',
      },
      {
        heading: 'The free plan',
        body: 'It holds up to 15 active commitments, projects this month and the next two, and has a space for ads on the Dashboard.',
      },
      {
        heading: 'Premium',
        body: 'Premium is a monthly or yearly subscription, charged by your phone’s app store at the price shown before you confirm. It renews automatically until you cancel.',
      },
      {
        heading: 'Cancelling',
        body: 'Cancel under Subscriptions in the store, which also handles refunds. Premium lasts to the end of the period you paid for. Uninstalling Folga or deleting your account doesn’t cancel it.',
      },
      {
        heading: 'When Premium ends',
        body: 'Nothing is deleted. Your 15 oldest active commitments stay editable; the others still count and can only be deleted. Switching profiles, sync, exports and summaries lock until you subscribe again.',
      },
      {
        heading: 'Looking after your data',
        body: 'Without Backup and sync we have no copy of your plan, and can’t recover it if you lose your phone or uninstall Folga.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    summary: 'Folga sends your numbers nowhere unless you turn on sync or share them.',
    sections: [
      {
        heading: 'On your phone',
        body: 'Your profiles, income, commitments and payments are saved on this phone, with no account. On an iPhone they can be part of the phone’s own backup. Your PIN is kept only as a salted hash, and Folga never sees your fingerprint or face.',
      },
      {
        heading: 'No tracking',
        body: 'Folga has no analytics and no ad network. The ad space loads nothing. Reminders are scheduled by your phone.',
      },
      {
        heading: 'If you turn on sync',
        body: 'Folga’s server stores your Google account’s ID and email, your language, your subscription’s receipt, and a copy of your profiles, income, commitments and payments. That copy isn’t end-to-end encrypted. The server also sees your IP address, which it uses to limit sign-in attempts, and emails you about new sign-ins and account deletion.',
      },
      {
        heading: 'How long the server keeps it',
        body: 'The copy stays until you delete your account, even after Premium ends. Items you delete are erased from it after 30 days, and each backup after 28.',
      },
      {
        heading: 'Payments and sharing',
        body: 'The app store handles payments, so Folga never sees your card. Exports and summaries go only where you send them.',
      },
      {
        heading: 'Deleting your data',
        body: '“Delete all data” in Settings clears this phone. “Delete account” in Backup and sync removes your account, the server’s copy and its backups.',
      },
    ],
  },
};
