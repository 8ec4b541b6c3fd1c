import type { ReactElement } from 'react';

import { PillRow } from './PillRow';
import type { RunCommand } from './useControlState';
import { Button } from '../../src/ui/Button';
import { Card } from '../../src/ui/Card';
import { Pill } from '../../src/ui/Pill';
import { SectionHeading } from '../../src/ui/SectionHeading';
import { Text } from '../../src/ui/Text';
import type { SandboxStoreState } from '../billing/createSandboxStore';

interface StoreSectionProps extends SandboxStoreState {
  runCommand: RunCommand;
}

export function StoreSection({
  activePurchaseCount,
  hasOutage,
  runCommand,
}: StoreSectionProps): ReactElement {
  return (
    <>
      <SectionHeading title="Sandbox store" />
      <Card>
        <Text variant="bodyStrong">Active subscriptions: {activePurchaseCount}</Text>
        <Button
          variant="outlined"
          label="Lapse all subscriptions"
          onPress={() => runCommand('/store/lapse')}
          testID="dev.store.lapse"
        />
        <Text variant="bodyStrong">Receipt verification</Text>
        <PillRow role="radiogroup" aria-label="Receipt verification">
          {[false, true].map((isDown) => (
            <Pill
              key={String(isDown)}
              role="radio"
              label={isDown ? 'Down' : 'Working'}
              isSelected={isDown === hasOutage}
              onPress={() => runCommand('/store/outage', { isDown })}
            />
          ))}
        </PillRow>
      </Card>
    </>
  );
}
