import type { LaunchKind } from '../../core/schemas/launch';

export const LAUNCH_GLYPH_STROKE_WIDTH = 2;

/** SVG path data on a 24 × 24 grid. `stroke` is drawn with round caps and joins. */
export const LAUNCH_GLYPH_PATHS: Record<LaunchKind, { fill: string; stroke: string }> = {
  // A boat on a slope that runs down into a wave.
  ramp: {
    fill: 'M1.5 3.2 21.4 10.6 19.9 14.9 8.2 10.7C4.6 9.4 2.4 6.8 1.5 3.2ZM10.6 5.5 13.6 3.2 16.2 4.2 15.1 7.2ZM1.5 11.2 12.6 15.3 9 21.5H1.5Z',
    stroke: 'M12.6 20.3q1.6 0 2.4-1.4q.8 1.4 2.4 1.4t2.4-1.4q.7 1.4 2.2 1.4',
  },
  // An anchor.
  marina: {
    fill: 'M2.6 12 7.4 15 2.6 17.2ZM21.4 12 16.6 15 21.4 17.2Z',
    stroke:
      'M12 7.5a2.4 2.4 0 1 1 0-4.8a2.4 2.4 0 1 1 0 4.8V21M8.5 10.6h7M4.4 15.4C5.6 18.8 8.4 21 12 21s6.4-2.2 7.6-5.6',
  },
};
