import type { ReactElement } from 'react';

import { Text } from '../../ui/Text';

/** One caption for each non-empty string of `details`. */
export function DetailLines({ details }: { details: readonly string[] }): ReactElement[] {
  return details.filter(Boolean).map((detail) => (
    <Text key={detail} variant="caption" color="muted">
      {detail}
    </Text>
  ));
}
