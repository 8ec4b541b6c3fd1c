import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { PillRow } from './PillRow';
import type { RunCommand } from './useControlState';
import type { Instant } from '../../core/schemas/primitives';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { Card } from '../../src/ui/Card';
import { Pill } from '../../src/ui/Pill';
import { SectionHeading } from '../../src/ui/SectionHeading';
import { Text } from '../../src/ui/Text';

const CLOCK_ACTIONS: { label: string; getTime: (serverNow: Instant) => Instant }[] = [
  { label: '+15 min', getTime: (serverNow) => serverNow + 15 * MINUTE_MS },
  { label: '+1 hour', getTime: (serverNow) => serverNow + HOUR_MS },
  { label: '+3 hours', getTime: (serverNow) => serverNow + 3 * HOUR_MS },
  { label: '+1 day', getTime: (serverNow) => serverNow + DAY_MS },
  { label: '8 am', getTime: (serverNow) => dayjs(serverNow).hour(8).startOf('hour').valueOf() },
  { label: 'Real time', getTime: () => Date.now() },
];

interface ClockSectionProps {
  now: Instant;
  runCommand: RunCommand;
}

export function ClockSection({ now, runCommand }: ClockSectionProps): ReactElement {
  return (
    <>
      <SectionHeading title="Server clock" />
      <Card>
        <Text variant="figure" testID="dev.clock">
          {dayjs(now).format('dddd, MMM D, h:mm a')}
        </Text>
        <PillRow>
          {CLOCK_ACTIONS.map(({ label, getTime }) => (
            <Pill
              key={label}
              label={label}
              onPress={() => runCommand('/clock', { time: getTime(now) })}
            />
          ))}
        </PillRow>
      </Card>
    </>
  );
}
