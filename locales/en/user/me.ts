export const me = {
  me: {
    profile: 'My profile and posts',
    editProfile: 'Edit profile',
    profileSaved: 'Profile saved',
    choosePhoto: 'Choose photo',
    removePhoto: 'Remove photo',
    bio: 'Biography',
    planner: {
      title: 'Apply to be a planner',
      about: 'Planners carry a badge beside their name. A moderator checks each application, and nobody else sees it.',
      statement: 'Your qualifications',
      hint: 'At least 20 characters: your licence or certificate, where you work, and for how long.',
      send: 'Send application',
      declined: 'Your last application was declined. Reason: {{reason}}',
      pending: { title: 'Your application is waiting', body: 'You will get a notice when a moderator has decided.' },
      planner: { title: 'You are a planner', body: 'The badge shows beside your name.' },
      moderator: { title: 'You are a moderator', body: 'Staff cannot also be planners.' },
    },
  },
  accountDeletion: {
    title: 'Delete account',
    warning: 'Deleting your Ringwood account takes effect at once and cannot be undone.',
    removed: {
      title: 'Removed for good',
      body: 'Your ledger, portfolios, profile, follows, likes, saved posts, replies, comments and sign-in.',
    },
    kept: {
      title: 'Your posts stay',
      body: 'They show as by “Deleted user”. Delete any that you do not want to leave first.',
    },
    released: { title: 'Purchases are released', body: 'You can restore them to a new account.' },
    passwordHint: 'Confirm with the password of {{email}}.',
    action: 'Delete my account',
    done: { title: 'Your account is deleted', body: 'Its data is gone from our servers and from this device.' },
  },
  about: {
    accept: 'I accept the terms of use and the privacy policy',
    terms: {
      title: 'Terms of use',
      sections: [
        {
          title: 'Information, not advice',
          body: 'Ringwood shows market data, calculations and other people’s opinions. None of it is investment advice. Data can be late or wrong, and past returns do not predict future ones. Ringwood sells no funds and holds no money.',
        },
        {
          title: 'Your account',
          body: 'You must be an adult. Keep your password to yourself, and do not pose as someone else. A planner badge means that staff accepted an application. It is no endorsement of anything the planner says.',
        },
        {
          title: 'What is not tolerated',
          body: 'No abuse, threats, hatred or sexual content. No advertising, scams, promised returns or offers to invest for others. No false or inside information, nobody else’s private data or work, and nothing unlawful.',
        },
        {
          title: 'Moderation',
          body: 'You can report anything and block anyone. What three people report is hidden until a moderator reviews it. Moderators can hide what breaks these terms and ban its author, with a reason. To appeal, contact us.',
        },
        {
          title: 'What you publish',
          body: 'It remains yours, and you allow us to store it and show it to anyone in the app. A live portfolio’s record cannot be edited or removed while your account exists.',
        },
        {
          title: 'Courses',
          body: 'Paid courses are sold and refunded by your app store, under its terms, and are for your own use. A refund locks the course again.',
        },
      ],
    },
    privacy: {
      title: 'Privacy policy',
      sections: [
        {
          title: 'What only you see',
          body: 'Your e-mail address, ledger, watchlist, draft and private portfolios, likes, saved posts, blocks, notices and purchases are shown to no other user. A file that you import is read on your device, and only its trades are saved.',
        },
        {
          title: 'What others see',
          body: 'Anyone can search for your name, and see your photo, biography, posts, replies, live comments, public portfolios and planner’s credential, and whether you are banned. People see that you follow them. Moderators also see reports, planner applications and hidden posts.',
        },
        {
          title: 'Crash reports',
          body: 'If a screen crashes, the app sends us the error, the app’s version and the system’s version. The report holds no name, account or ledger data.',
        },
        {
          title: 'Photos and notifications',
          body: 'Only the photos that you pick are read. They are re-encoded on your device, which removes their location and camera details. Notifications are raised by your own device, and only if you allow them.',
        },
        {
          title: 'Where it is kept',
          body: 'Your data is stored with Google Firebase, outside mainland China, and a copy of your ledger on your device. Ringwood has no advertising or analytics, and sells no data. We never see your payment details.',
        },
        {
          title: 'Your choices',
          body: 'You can export your ledger, and delete your account from the Me tab at any time. That removes your data at once. Your posts stay without your name, and copies in our backups expire with them.',
        },
      ],
    },
    contact: {
      title: 'Contact us',
      heading: 'Write to us',
      body: 'For a figure that looks wrong, an appeal, a purchase or a question about your data.',
      write: 'Write an e-mail',
      copy: 'Copy the address',
      copied: 'Address copied',
    },
  },
};
