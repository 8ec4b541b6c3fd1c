import type { ReactElement } from 'react';

import type { SampleState } from './controlState';
import { PillRow } from './PillRow';
import type { RunCommand } from './useControlState';
import { Card } from '../../src/ui/Card';
import { Pill } from '../../src/ui/Pill';
import { SectionHeading } from '../../src/ui/SectionHeading';
import { Text } from '../../src/ui/Text';
import { FAULTS, PROVIDERS, type Fault, type Provider } from '../noaa/providers';

const PROVIDER_LABELS: Record<Provider, string> = {
  ndbc: 'Buoys (NDBC)',
  coops: 'Tides (CO-OPS)',
  nws: 'Forecasts and warnings (NWS)',
};

const FAULT_LABELS: Record<Fault, string> = {
  down: 'Down',
  hang: 'Hangs',
  throttle: 'Throttles',
  garbage: 'Garbage',
  truncate: 'Truncated',
  disconnect: 'Disconnects',
  endless: 'Endless',
};

interface OutageSectionProps {
  faults: SampleState['faults'];
  runCommand: RunCommand;
}

export function OutageSection({ faults, runCommand }: OutageSectionProps): ReactElement {
  return (
    <>
      <SectionHeading title="Provider outages" />
      {PROVIDERS.map((provider) => (
        <Card key={provider}>
          <Text variant="bodyStrong">{PROVIDER_LABELS[provider]}</Text>
          <PillRow role="radiogroup" aria-label={PROVIDER_LABELS[provider]}>
            {[null, ...FAULTS].map((fault) => (
              <Pill
                key={fault ?? 'none'}
                role="radio"
                label={fault ? FAULT_LABELS[fault] : 'Working'}
                isSelected={fault === faults[provider]}
                onPress={() => runCommand('/fault', { provider, fault })}
                testID={`dev.fault.${provider}.${fault ?? 'none'}`}
              />
            ))}
          </PillRow>
        </Card>
      ))}
    </>
  );
}
