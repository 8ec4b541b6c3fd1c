import marinaDark from '../../../assets/map/pins/marina-dark.png';
import marinaHighContrast from '../../../assets/map/pins/marina-highContrast.png';
import marinaLight from '../../../assets/map/pins/marina-light.png';
import marinaRedNight from '../../../assets/map/pins/marina-redNight.png';
import rampDark from '../../../assets/map/pins/ramp-dark.png';
import rampHighContrast from '../../../assets/map/pins/ramp-highContrast.png';
import rampLight from '../../../assets/map/pins/ramp-light.png';
import rampRedNight from '../../../assets/map/pins/ramp-redNight.png';
import type { LaunchKind } from '../../../core/schemas/launch';
import type { PaletteName } from '../../theme/palettes';

/** Keyed by the name that a layer's `icon-image` uses. `npm run icons` renders the files. */
export const PIN_IMAGES: Record<`${LaunchKind}-${PaletteName}`, number> = {
  'marina-dark': marinaDark,
  'marina-highContrast': marinaHighContrast,
  'marina-light': marinaLight,
  'marina-redNight': marinaRedNight,
  'ramp-dark': rampDark,
  'ramp-highContrast': rampHighContrast,
  'ramp-light': rampLight,
  'ramp-redNight': rampRedNight,
};
