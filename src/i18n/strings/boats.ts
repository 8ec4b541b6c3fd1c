export const boats = {
  title: 'Boats',
  subtitle: 'Verdicts are for the boat you select.',
  add: 'Add a boat',
  edit: 'Edit {{name}}',
  limitReached:
    'You have {{limit}} boats, the most an account can hold. Delete one to add another.',
  empty: {
    title: 'No boat yet',
    message: 'Add its length and hull, and every verdict will fit it.',
  },
  visitor: {
    title: 'Every verdict fits a boat',
    message: 'A chop that soaks a skiff is nothing to a center console. Sign in to add yours.',
  },
  delete: {
    action: 'Delete',
    button: 'Delete boat',
    label: 'Delete {{name}}',
    title: 'Delete {{name}}?',
    message: "It will be removed from all your devices. This can't be undone.",
  },
  form: {
    editTitle: 'Edit boat',
    name: 'Name',
    length: 'Length in feet',
    lengthHint: `Like 16, 16.5 or 16' 6".`,
    hull: 'Hull type',
    missing: 'This boat is no longer in your account',
  },
  discard: {
    title: 'Discard your changes?',
    message: "What you entered for this boat hasn't been saved.",
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  hulls: {
    skiff: { name: 'Skiff', description: 'Light, low and flat' },
    center_console: { name: 'Center console', description: 'Deep V, high bow' },
    bay_boat: { name: 'Bay boat', description: 'Shallow V, low sides' },
    pontoon: { name: 'Pontoon', description: 'Flat deck on tubes' },
    jon: { name: 'Jon boat', description: 'Flat, square bow' },
    other: { name: 'Other', description: 'Bowrider, RIB, etc.' },
  },
} as const;
