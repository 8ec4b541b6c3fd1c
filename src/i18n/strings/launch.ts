export const launch = {
  save: 'Save this launch',
  remove: 'Remove from your launches',
  saved: 'Saved to your launches.',
  removed: 'Removed from your launches.',
} as const;
