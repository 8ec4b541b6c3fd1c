import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { type LaunchKind, launchKindSchema } from '../core/schemas/launch';
import { PIN_IMAGE_SCALE, PIN_SIZE } from '../src/features/map/pinSize';
import { type Palette, PALETTES } from '../src/theme/palettes';
import { LAUNCH_GLYPH_PATHS, LAUNCH_GLYPH_STROKE_WIDTH } from '../src/ui/launchGlyphPaths';

const PIN_DIRECTORY = path.join(__dirname, '../assets/map/pins');

/** A ramp is a disc and a marina a rounded square, so that they differ without color. */
const PIN_SHAPES = {
  ramp: { geometry: 'x="-6" y="-6" width="36" height="36" rx="18"', color: 'accent' },
  marina: { geometry: 'x="-4.5" y="-4.5" width="33" height="33" rx="8"', color: 'marina' },
} as const;

function composePin(kind: LaunchKind, colors: Palette): string {
  const { geometry, color } = PIN_SHAPES[kind];
  const paths = LAUNCH_GLYPH_PATHS[kind];
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-11 -11 46 46">
      <filter id="shadow" x="-25%" y="-25%" width="150%" height="150%">
        <feDropShadow dx="0" dy="1" stdDeviation="1.2" flood-opacity="0.35" />
      </filter>
      <rect ${geometry} fill="${colors[color]}" stroke="${colors.onAccent}" stroke-width="2"
        filter="url(#shadow)" />
      <path d="${paths.fill}" fill="${colors.onAccent}" />
      <path d="${paths.stroke}" fill="none" stroke="${colors.onAccent}"
        stroke-width="${LAUNCH_GLYPH_STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round" />
    </svg>`;
}

for (const [paletteName, colors] of Object.entries(PALETTES)) {
  for (const kind of launchKindSchema.options) {
    const fitTo = { mode: 'width', value: PIN_SIZE * PIN_IMAGE_SCALE } as const;
    const image = new Resvg(composePin(kind, colors), { fitTo }).render();
    writeFileSync(path.join(PIN_DIRECTORY, `${kind}-${paletteName}.png`), image.asPng());
  }
}
