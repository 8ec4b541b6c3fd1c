import { formatTimeAndDay } from './timeText';
import type { Warning } from '../../../core/schemas/conditions';
import type { ConditionsSnapshot } from '../../hooks/useLaunchConditions';
import { translate } from '../../i18n/translate';

export function describeWarningPeriod(warning: Warning, snapshot: ConditionsSnapshot): string {
  const end = formatTimeAndDay(warning.expires, snapshot);
  if (warning.onset <= snapshot.now) return translate('conditions.warnings.inForce', { end });
  const start = formatTimeAndDay(warning.onset, snapshot);
  return translate('conditions.warnings.upcoming', { start, end });
}

/** Joins the weather service's fixed-width lines. Paragraph breaks and list items are kept. */
export function unwrapLines(text: string): string {
  return text.replace(/(\S) *\n(?! *(?:[*-] |\n)) */g, '$1 ');
}
