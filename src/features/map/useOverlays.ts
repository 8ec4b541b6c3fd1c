import { useMemo } from 'react';

import type { Overlay } from './canvasTypes';
import { createDeviceOverlay } from './deviceOverlay';
import { createLaunchOverlay } from './launchOverlay';
import { createWaterwayOverlay } from './waterwayOverlay';
import type { Catalog } from '../../../core/schemas/catalog';
import type { Coordinates } from '../../../core/schemas/primitives';
import { useTheme } from '../../theme/ThemeContext';

/** Each overlay is memoized separately, so that a new position does not rebuild every pin. */
export function useOverlays(
  { launches, waterways }: Catalog,
  position: Coordinates | null,
): Overlay[] {
  const { colors, paletteName } = useTheme();
  const labels = useMemo(() => createWaterwayOverlay(waterways, colors), [waterways, colors]);
  const device = useMemo(() => createDeviceOverlay(position, colors), [position, colors]);
  const pins = useMemo(() => createLaunchOverlay(launches, paletteName), [launches, paletteName]);
  return useMemo(() => [labels, device, pins], [labels, device, pins]);
}
