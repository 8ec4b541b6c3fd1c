export const common = {
  appName: 'Ramp Call',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Try again',
  save: 'Save',
  signIn: 'Sign in',
} as const;

export const verdict = {
  go: 'Go',
  caution: 'Caution',
  nogo: 'No-go',
  unknown: 'Unknown',
} as const;

export const launchKind = { ramp: 'Ramp', marina: 'Marina' } as const;
