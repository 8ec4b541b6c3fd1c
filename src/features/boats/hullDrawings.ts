import type { Hull } from '../../../core/schemas/boat';

/** SVG path data for a side view with the bow to the right. */
type HullDrawing = {
  /** Filled. */
  body: string;
  /** Stroked over `body` in the background color. */
  trim: string;
  /** Filled behind `body`: console, seats and top. */
  fittings: string;
  /** Stroked behind `body`: rails and frames. */
  rails: string;
  /** Places `OUTBOARD_PATH` on the transom. */
  outboardTransform: string;
};

export const DRAWING_WIDTH = 128;
export const DRAWING_HEIGHT = 60;

export const WATER_PATH = `M4 54${'q3.75 -2.4 7.5 0t7.5 0'.repeat(8)}`;

export const OUTBOARD_PATH =
  'M-9 -10h4.5q3 0 3.4 3l.4 4.5h-10.8v-5q0 -2.5 2.5 -2.5z' +
  'M-9 -1.6h9.5v3.4h-4.4v7.4l1.4 1.6l-2.2 1.4l-2.6 2.6l-.5 -2.6h-1.4v-2.6h1.4z';

export const HULL_DRAWINGS: Record<Hull, HullDrawing> = {
  skiff: {
    body: 'M21 39.5Q75 39.5 119 36Q110 47 90 48.5H22z',
    trim: 'M21 42.2Q75 42.2 117 38.9',
    fittings:
      'M57 40v-7.5l2.5 -3h5.5l4 10.5zM42 40v-2.5q0 -1.5 1.5 -1.5h7q1.5 0 1.5 1.5v2.5zM11 21h19a1.25 1.25 0 0 1 0 2.5h-19a1.25 1.25 0 0 1 0 -2.5z',
    rails: 'M19 23l5 17M28 23l5 17M21.6 31.5h8.9M54.5 32l2 -3.5',
    outboardTransform: 'translate(21 38.5) scale(0.85)',
  },
  center_console: {
    body: 'M19 35Q72 35 123 25Q113 46 88 48.5H21z',
    trim: 'M19 38.2Q72 38.2 122 28.4',
    fittings:
      'M55 36v-12l3 -4h8l4 9h6l2 6zM38 36v-12q0 -1.5 1.5 -1.5t1.5 1.5l.5 3h5q1.5 0 1.5 1.5v7.5zM38 7.5q0 -2.5 3 -2.7q20 -1.3 36 .2q4 .5 5 2.5z',
    rails:
      'M49 7l4 28M71 7l-3.5 14l2.5 12M66 20l-3 -6M42 4.5l-1.5 -3M47 4.5l-1.5 -3M88 30l3 -4.5l26 -4.5l2 4.5M104 23.5v4.5',
    outboardTransform: 'translate(19 33.5) scale(1.2)',
  },
  bay_boat: {
    body: 'M19 37.5Q75 37.5 121 32.5Q112 47 88 48.5H21z',
    trim: 'M19 40.5Q75 40.5 120 35.7',
    fittings:
      'M55 38v-10l3 -4h7l4 8h6l2 6zM39 38v-11q0 -1.5 1.5 -1.5t1.5 1.5l.5 3h5q1.5 0 1.5 1.5v6.5zM88 36l1 -3l27 -2.5l1 3zM95 27.5l6 -.6a1.6 1.6 0 0 1 .3 3.2l-6 .6a1.6 1.6 0 0 1 -.3 -3.2z',
    rails: 'M65 24l-3.5 -7h-3M52.5 27l2 -3.5M101 28.5l17 -1.6M113 27.5v4M118 24.8l.4 4',
    outboardTransform: 'translate(19 35.5) scale(1.08)',
  },
  pontoon: {
    body: 'M20 38h98v2.6h-98zM23 42h96q-4 7.5 -16 7.5h-80a3.75 3.75 0 0 1 0 -7.5z',
    trim: 'M42 42v8M70 42v8M98 42v8',
    fittings:
      'M24 37v-8q0 -3 3 -3h41v11zM70 37v-11h10v11zM82 37v-11h23q8 0 10 11zM25 11q1 -4.5 7 -5q17 -1.4 34 0q6 .5 7 5z',
    rails: 'M28 11l21 15l21 -15M49 11l-9 8.5',
    outboardTransform: 'translate(19 37.5) scale(0.95)',
  },
  jon: {
    body: 'M25 38H84L113 36v3.5Q101 48.5 86 48.5H26z',
    trim: 'M25 40.5H84L113 38.5M34 44.5h16M55 44.5h16M76 44.5h16',
    fittings: 'M33 38v-2.5h11v2.5zM61 38v-2.5h11v2.5zM89 38l-.2 -2.8l11 -.8l.2 2.8z',
    rails: 'M23 33l11 -2.5',
    outboardTransform: 'translate(25 37.5) scale(0.78)',
  },
  other: {
    body: 'M19 35Q60 30.5 84 30.5Q106 30.5 121 33Q110 47 86 48.5H21z',
    trim: 'M19 39.5Q70 35 119 36',
    fittings:
      'M52 33l9 -11q1 -1.2 3 -1.2h8q2 0 3.5 1l13.5 9.2zM25 35l-1 -5q0 -1.5 1.5 -1.5h2l2 5.5zM43 33l-1.5 -6q0 -1.5 1.5 -1.5h2l2.5 7z',
    rails: 'M94 30.5l3 -3.5q11 0 19 2l1 3',
    outboardTransform: 'translate(19 35.5) scale(1.05)',
  },
};
