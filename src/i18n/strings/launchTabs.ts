export const launchTabs = {
  today: 'Today',
  outlook: 'Outlook',
  route: 'Route Check',
  camera: 'Camera',
} as const;

export const outlook = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  noWaveData: '(no wave data)',
  noWindow: 'No good window',
  noForecast: 'No forecast',
  cautionWindow: '{{interval}}, with caution',
  hint: "Shows each waterway's reason",
  note: 'Each verdict is the worst daylight hour. Best windows are for {{waterway}}.',
} as const;

export const routeCheck = {
  prompt: { start: 'Where do you start?', next: 'Where next?', full: "That's a full route" },
  hint: 'Pick a start and up to four more waterways.',
  undo: 'Remove the last waterway',
  clear: 'Start over',
  result: {
    title: '{{verdict}} on this route',
    limited: 'Limited by {{waterway}}. {{reason}}',
    clear: 'Every stretch is a Go right now. {{reason}}',
  },
  limiting: 'Limiting stretch',
  save: 'Save route',
  saved: {
    title: 'Saved routes',
    failed: "Couldn't get your saved routes.",
    unlisted: 'Unlisted waterway',
    unusable: "Can't be checked: a waterway is no longer listed.",
    delete: 'Delete {{route}}',
    confirmTitle: 'Delete this route?',
    confirmLabel: 'Delete',
  },
  singleWaterway: 'This launch reaches only one waterway, so its verdict covers your whole route.',
} as const;

export const camera = {
  none: 'No camera near this launch',
  noneMessage: 'Public cameras on the water are few. The Today tab has the latest readings.',
  offline: 'Camera offline',
  loading: 'Getting the picture…',
  imageLabel: 'Latest picture from {{name}}',
  panoramaHint: 'Swipe to look around',
  distance: '{{miles}} mi from {{launch}}',
  note: "The camera's latest picture. Some cameras take only one an hour, and none at night.",
} as const;
