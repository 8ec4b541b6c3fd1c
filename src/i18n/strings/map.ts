export const map = {
  loading: 'Loading the map…',
  failure: {
    title: 'The map didn’t load',
    message: 'You can still find your launch with search.',
  },
  locationOff: 'Location off — search instead.',
  locate: 'Show my location',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  attribution: 'Not for navigation · GSHHG · GeoNames · © OpenStreetMap',
  summary: {
    ramps: { one: '1 ramp', other: '{{count}} ramps' },
    marinas: { one: '1 marina', other: '{{count}} marinas' },
    counts: '{{ramps}} and {{marinas}}',
    empty: 'No launches here. Zoom out.',
    spoken:
      'Map showing {{counts}}. Nearest the center is {{name}} in {{town}}. Search lists them by name.',
  },
  sheet: {
    choose: '{{launchCount}} launches here',
    waterways: 'Waterways',
    open: 'Open',
    saved: 'Saved',
  },
} as const;
