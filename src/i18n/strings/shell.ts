export const shell = {
  tabs: { Today: 'Today', Map: 'Map', Boats: 'Boats', Account: 'Account' },
  bootFailure: {
    title: "Ramp Call couldn't start",
    message: "We couldn't read what's saved on this device. Your account is not affected.",
  },
  crash: {
    title: 'Something went wrong',
    message: 'Ramp Call hit a problem on this screen. Your boats and launches are still saved.',
  },
} as const;
