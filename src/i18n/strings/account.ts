export const account = {
  title: 'Account',
  signedInAs: 'Signed in as',
  visitor: {
    title: "You're browsing without an account",
    message: 'Sign in to save launches, add a boat and get verdicts.',
  },
  plan: { title: 'Plan', free: 'Free', subscriber: 'Subscriber', manage: 'Manage subscription' },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
    highContrast: 'High contrast',
    redNight: 'Red night',
  },
  about: 'About',
  linkFailed: "Couldn't open that page.",
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your boats and launches stay in your account and are removed from this device.',
    failed:
      "You're still signed in. We need a connection to stop your trip alerts from coming to this device.",
  },
  delete: {
    title: 'Delete account',
    warningTitle: "This can't be undone",
    warning:
      'We erase {{email}} at once, with its boats, saved launches, trips and routes, and sign out all its devices.',
    subscription:
      "Deleting your account doesn't cancel a subscription. Cancel it in the App Store or Google Play first, or the store will keep charging you.",
    field: 'Type {{word}} to confirm',
    submit: 'Delete my account',
  },
  privacy: {
    title: 'Privacy',
    summary: 'No ads, no tracking, no analytics. We never sell your data.',
    server: {
      title: 'What we keep',
      body: 'Your email address, a one-way hash of your password, your boats and your saved launches. If you subscribe: your plan, trips, routes and the token that lets us send you trip alerts.',
    },
    location: {
      title: 'Your location',
      body: 'If you allow it, we use it to center the map and list the nearest launches, and only while the app is open. The app never sends it to us.',
    },
    providers: {
      title: 'Who else sees it',
      body: 'Our server asks NOAA about stations and forecast areas, never about you. Our mail server sees your address when you ask for a link. Payment details stay with your app store.',
    },
    deletion: {
      title: 'Removing it',
      body: 'Signing out clears your data from this device. Deleting your account, under Account, also erases it from our server at once.',
    },
  },
  credits: {
    title: 'Data credits',
    disclaimer: 'Ramp Call is not affiliated with or endorsed by NOAA.',
    conditions: 'Conditions',
    ndbc: {
      title: 'National Data Buoy Center',
      body: 'Wind, waves and visibility. Public domain.',
    },
    coops: { title: 'NOAA Tides and Currents', body: 'Tide predictions. Public domain.' },
    nws: { title: 'National Weather Service', body: 'Forecasts and warnings. Public domain.' },
    places: 'Launches and map',
    openStreetMap: { title: '© OpenStreetMap contributors', body: 'Open Database License.' },
    gshhg: {
      title: 'GSHHG, by Wessel and Smith',
      body: 'Shorelines, rivers and borders, simplified and smoothed. GNU LGPL 3.0 or later.',
    },
    geoNames: { title: 'GeoNames', body: 'Town names. Creative Commons Attribution 4.0.' },
    mapLibre: { title: 'MapLibre', body: 'Draws the map. BSD licenses.' },
    design: 'Type and icons',
    inter: { title: 'Inter', body: 'The Inter Project Authors. SIL Open Font License 1.1.' },
    icons: { title: 'Material Design Icons', body: 'Pictogrammers. Apache License 2.0.' },
  },
  help: { title: 'Marine weather help', subtitle: 'From the National Weather Service' },
} as const;
