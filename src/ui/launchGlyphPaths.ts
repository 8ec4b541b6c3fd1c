import type { LaunchKind } from '../../core/schemas/launch';

export const LAUNCH_GLYPH_STROKE_WIDTH = 2;

/** SVG path data on a 24 × 24 grid. `stroke` is drawn with round caps and joins. */
export const LAUNCH_GLYPH_PATHS: Record<LaunchKind, { fill: string; stroke: string }> = {
  // A trailered boat on a ramp that runs down to the water.
  ramp: {
    fill: 'M2 4 22 8 21.2 11.9 8.6 9.4C5.3 8.7 3.1 7 2 4ZM10.2 4.5 12.9 2 15.5 2.5 14.9 5.5ZM13 11.2a2 2 0 1 0 0 4a2 2 0 1 0 0-4ZM2 13.7 14.5 16.4 10.5 21H2Z',
    stroke: 'M14.5 20q1.3-1.5 2.6-.4t2.6 0t2.3-.4',
  },
  // An anchor.
  marina: {
    fill: 'M2.6 12 7.4 15 2.6 17.2ZM21.4 12 16.6 15 21.4 17.2Z',
    stroke:
      'M12 7.5a2.4 2.4 0 1 1 0-4.8a2.4 2.4 0 1 1 0 4.8V21M8.5 10.6h7M4.4 15.4C5.6 18.8 8.4 21 12 21s6.4-2.2 7.6-5.6',
  },
};
