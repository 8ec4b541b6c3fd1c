import type { IconName } from './Icon';
import type { Verdict } from '../../core/schemas/status';

/** Distinct outlines, so that verdicts differ without color. */
export const VERDICT_ICONS: Record<Verdict, IconName> = {
  go: 'check-circle',
  caution: 'alert',
  nogo: 'close-octagon',
  unknown: 'help-rhombus',
};
