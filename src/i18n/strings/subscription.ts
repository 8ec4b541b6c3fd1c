export const subscription = {
  lockedLabel: '{{label}}, needs a subscription',
  seePlans: 'See plans',
  features: {
    outlook: {
      title: '7-day outlook',
      summary: 'A verdict and best window for every day this week.',
    },
    route: {
      title: 'Route Check',
      summary: 'The roughest stretch of your run, before you reach it.',
    },
    trip: {
      title: 'Trip Mode',
      summary: "An alert if conditions get worse while you're out.",
    },
    camera: {
      title: 'Live cameras',
      summary: 'A look at the water, at the few launches near a camera.',
    },
  },
} as const;

export const paywall = {
  title: 'Subscribe',
  heading: 'Plan the week. Get a warning when it turns.',
  freeNote: "Today's verdicts, tides and warnings are always free.",
  loading: 'Getting prices…',
  plansFailed: "Couldn't get prices from the store.",
  unavailable: "Subscriptions aren't available in this version of Ramp Call.",
  plans: {
    label: 'Plans',
    monthly: { title: 'Monthly', period: 'a month' },
    annual: { title: 'Annual', period: 'a year' },
    saving: 'Save {{percent}}%',
  },
  terms: 'Renews at {{price}} {{period}} until you cancel in the store.',
  subscribe: 'Subscribe',
  signIn: 'Sign in to subscribe',
  restore: 'Restore purchases',
  outcomes: {
    canceled: "Purchase canceled. You weren't charged.",
    failed: "The purchase didn't go through. Try again.",
    restoreFailed: "Couldn't reach the store. Try again.",
    nothingToRestore: 'The store has no subscription to restore.',
    unverified:
      "The store has your purchase, but we couldn't confirm it yet. Don't buy again: tap Restore purchases, or we'll retry when you next open the app.",
  },
} as const;
