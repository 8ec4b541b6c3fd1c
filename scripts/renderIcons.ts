import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

interface IconVariant {
  fileName: string;
  sizePx: number;
  /** The mark's width as a percentage of the image's. Omit it for no mark. */
  markPercent?: number;
  /** The corner radius of the background, as a percentage. Omit it for a transparent image. */
  backgroundRadiusPercent?: number;
}

const BRAND_DIRECTORY = path.join(__dirname, '../assets/brand');

const ICON_VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', sizePx: 1024, markPercent: 72, backgroundRadiusPercent: 0 },
  // Android's masks keep only a centered circle of 61% of the width. The mark is one color, so
  // this image is also the monochrome layer.
  { fileName: 'adaptive-foreground.png', sizePx: 1024, markPercent: 48 },
  { fileName: 'adaptive-background.png', sizePx: 1024, backgroundRadiusPercent: 0 },
  { fileName: 'splash.png', sizePx: 1024, markPercent: 70 },
  { fileName: 'favicon.png', sizePx: 96, markPercent: 80, backgroundRadiusPercent: 22 },
];

function readBrandSvg(fileName: string): string {
  return readFileSync(path.join(BRAND_DIRECTORY, fileName), 'utf8');
}

function composeBackground(radiusPercent: number): string {
  return `
    <clipPath id="corners"><rect width="100" height="100" rx="${radiusPercent}" /></clipPath>
    <g clip-path="url(#corners)">${readBrandSvg('background.svg')}</g>`;
}

function composeMark(widthPercent: number): string {
  const margin = (100 - widthPercent) / 2;
  const transform = `translate(${margin} ${margin}) scale(${widthPercent / 100})`;
  return `<g transform="${transform}">${readBrandSvg('mark.svg')}</g>`;
}

for (const { fileName, sizePx, markPercent, backgroundRadiusPercent } of ICON_VARIANTS) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      ${backgroundRadiusPercent === undefined ? '' : composeBackground(backgroundRadiusPercent)}
      ${markPercent === undefined ? '' : composeMark(markPercent)}
    </svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render();
  writeFileSync(path.join(BRAND_DIRECTORY, fileName), image.asPng());
}
