export const search = {
  title: 'Find a launch',
  fieldLabel: 'Search ramps and marinas',
  placeholder: 'Name, town, waterway or zip',
  clear: 'Clear search',
  loading: 'Loading ramps and marinas…',
  filter: { label: 'Kind of launch', all: 'All', ramp: 'Ramps', marina: 'Marinas' },
  saved: 'Saved',
  nearby: 'Nearby',
  nearLaunch: 'Near {{name}}',
  distance: '{{miles}} mi',
  spokenDistance: '{{miles}} miles away',
  resultCount: { one: '1 launch found', other: '{{count}} launches found' },
  unlisted: 'No longer in our list of launches',
  remove: 'Remove {{name}} from saved launches',
  intro: {
    title: 'Where do you put in?',
    message: 'Search by ramp or marina name, town, waterway or zip code.',
  },
  location: {
    request: 'Use my location',
    off: "Can't get your location. Check that it is on and allowed in your settings.",
  },
  noMatch: {
    title: 'No ramps or marinas match — try the map.',
    coverage: 'Ramp Call covers the US coasts and the Great Lakes.',
    openMap: 'Open the map',
    onboarding: 'The map opens once you finish setting up, and you can pick your launch there.',
    skip: 'Pick it later',
    otherKind: { ramp: 'Only marinas match', marina: 'Only ramps match' },
    showAll: 'Show all',
  },
} as const;

export const favorites = {
  notSaved: 'This launch was not saved. {{reason}}',
  notRemoved: 'This launch was not removed. {{reason}}',
  limit: 'You already have {{limit}} saved launches, so remove one first.',
  signInTitle: 'Sign in to save this launch',
  signInMessage: 'A free account keeps your launches and gives you a verdict for your boat.',
  notNow: 'Not now',
} as const;
