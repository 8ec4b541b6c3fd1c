import type { ReactElement } from 'react';

import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

interface FieldErrorProps {
  message: string;
  testID?: string;
}

export function FieldError({ message, testID }: FieldErrorProps): ReactElement {
  return (
    <LiveRegion role="alert" announcement={message} testID={testID}>
      <Text variant="caption" color="nogo">
        {message}
      </Text>
    </LiveRegion>
  );
}
