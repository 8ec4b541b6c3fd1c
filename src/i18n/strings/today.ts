export const today = {
  findLaunch: 'Find a launch',
  empty: {
    title: 'Where do you launch?',
    message: "Save your ramp or marina and we'll tell you whether to go.",
  },
  launchPicker: {
    title: 'Your launches',
    hint: 'Changes the launch',
    unlisted: 'No longer listed',
    remove: 'Remove {{name}}',
    confirmTitle: 'Remove {{name}}?',
    confirmMessage: "It comes off your saved launches on every device you're signed in on.",
    confirmLabel: 'Remove',
  },
} as const;
