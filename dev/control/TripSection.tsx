import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { PillRow } from './PillRow';
import type { RunCommand } from './useControlState';
import { Button } from '../../src/ui/Button';
import { Card } from '../../src/ui/Card';
import { MenuRow } from '../../src/ui/MenuRow';
import { Pill } from '../../src/ui/Pill';
import { SectionHeading } from '../../src/ui/SectionHeading';
import { Text } from '../../src/ui/Text';
import { PUSH_PERMISSIONS, useDeviceStore } from '../device/deviceStore';
import type { SentPush } from '../push/createPushRecorder';

const PERMISSION_LABELS = { undetermined: 'Not asked', granted: 'Allowed', denied: 'Refused' };

interface TripSectionProps {
  pushes: readonly SentPush[];
  runCommand: RunCommand;
}

export function TripSection({ pushes, runCommand }: TripSectionProps): ReactElement {
  const currentPermission = useDeviceStore((state) => state.pushPermission);
  const rows = pushes.map(({ title, body, sentAt }, index) => (
    <MenuRow
      key={index}
      icon="bell"
      title={title}
      subtitle={`${dayjs(sentAt).format('h:mm a')} · ${body}`}
      testID="dev.push"
    />
  ));
  return (
    <>
      <SectionHeading title="Trips" />
      <Card>
        <Button
          variant="outlined"
          label="Run the trip check now"
          onPress={() => runCommand('/trips/check')}
          testID="dev.trips.check"
        />
        <Text variant="bodyStrong">Notification permission</Text>
        <PillRow role="radiogroup" aria-label="Notification permission">
          {PUSH_PERMISSIONS.map((pushPermission) => (
            <Pill
              key={pushPermission}
              role="radio"
              label={PERMISSION_LABELS[pushPermission]}
              isSelected={pushPermission === currentPermission}
              onPress={() => useDeviceStore.setState({ pushPermission })}
            />
          ))}
        </PillRow>
        <Text variant="bodyStrong">Sent pushes: {pushes.length}</Text>
        {rows.reverse()}
      </Card>
    </>
  );
}
