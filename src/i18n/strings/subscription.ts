export const subscription = {
  lockedLabel: '{{label}}, needs a subscription',
  seePlans: 'See plans',
  features: {
    outlook: {
      title: '7-day outlook',
      summary: 'Daily verdicts and best windows.',
    },
    route: {
      title: 'Route Check',
      summary: 'The roughest stretch of your run.',
    },
    trip: {
      title: 'Trip Mode',
      summary: "Alerts if it worsens while you're out.",
    },
    camera: {
      title: 'Live cameras',
      summary: 'At the few launches that have one.',
    },
  },
} as const;

export const paywall = {
  title: 'Subscribe',
  heading: 'Stay ahead of the weather',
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
  terms: 'Renews at {{price}} {{period}} until you cancel.',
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
