export const auth = {
  welcome: {
    headline: 'Know before you tow',
    message: 'Go, Caution or No-go for your boat at your ramp, from live NOAA buoys and forecasts.',
    browse: 'Browse without an account',
    sessionExpired: 'You were signed out. Sign in again to get back to your boats.',
  },
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  newPasswordHint: 'At least 8 characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  code: '8-digit code',
  openInApp: 'Open in the app',
  signIn: {
    message: 'Your boats and launches come with you.',
    saveLaunchMessage: "Sign in to save this launch. We'll bring you right back.",
    forgotPassword: 'Forgot password?',
    emailLink: 'Email me a sign-in link',
    signUp: 'New here? Create an account',
  },
  signUp: {
    title: 'Create account',
    message: 'Verdicts, tides and warnings are free. No ads, no tracking.',
    privacy: 'How we treat your data',
  },
  emailLink: {
    title: 'Sign in by email',
    message: "We'll email you a link that signs you in. No password needed.",
    send: 'Send sign-in link',
    confirmTitle: 'Finish signing in',
    confirmMessage: 'This link works once. Use it to sign in on this device.',
    replacesSession:
      "You're signed in as {{email}}. If this link is for another account, you'll switch to that one.",
  },
  passwordReset: {
    title: 'Reset password',
    message: "We'll email you a link to choose a new password.",
    send: 'Send reset link',
    confirmTitle: 'Choose a new password',
    confirmMessage: "You'll be signed in here and signed out everywhere else.",
    submit: 'Save password and sign in',
  },
  emailSent: {
    title: 'Check your email',
    message:
      'If {{email}} has an account, an email is on its way. Open its link or type its code here within 15 minutes.',
    retry: 'Send again or change the address',
  },
  invalidLink: {
    title: "That link doesn't work",
    message:
      'It has expired, was already used or is incomplete. A link works once, for 15 minutes.',
    requestNew: 'Get a new link',
  },
} as const;
