export const account = {
  login: {
    signIn: {
      title: 'Welcome back',
      body: 'Sign in to reach your ledger and portfolios.',
      action: 'Sign in',
      link: 'Back to sign-in',
    },
    signUp: {
      title: 'Create your account',
      body: 'Keep one ledger across all your devices.',
      action: 'Create account',
      link: 'New here? Create an account',
    },
    reset: {
      title: 'Reset your password',
      body: 'We will e-mail you a link to choose a new one.',
      action: 'Send reset link',
      link: 'Forgot your password?',
    },
    name: 'Name',
    nameHint: 'Other people can see this.',
    email: 'E-mail',
    password: 'Password',
    passwordHint: 'At least 8 characters.',
    show: 'Show what I typed',
    hide: 'Hide what I typed',
    resetSent: 'If that address has an account, a reset link is on its way to it.',
  },
  account: {
    guest: {
      title: 'You are browsing as a guest',
      body: 'Sign in to keep a ledger, publish portfolios and post in circles.',
    },
    signInToSave: 'This needs an account. Once you are signed in, you carry on where you left off.',
    signOut: 'Sign out',
    unsynced: {
      title: 'Sign out before syncing?',
      body_one:
        '{{count}} change has not reached the cloud. It stays on this device, and syncs when you next sign in here.',
      body_other:
        '{{count}} changes have not reached the cloud. They stay on this device, and sync when you next sign in here.',
      action: 'Sign out anyway',
    },
  },
  role: { investor: 'Investor', planner: 'Financial planner', moderator: 'Moderator' },
  settings: {
    title: 'Preferences',
    language: 'Language',
    theme: 'Theme',
    dark: 'Dark',
    light: 'Light',
    gainColour: 'Colour of gains',
    green: 'Green',
    red: 'Red',
  },
};
