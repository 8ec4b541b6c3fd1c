import type { ReactElement } from 'react';

import { ClockSection } from './ClockSection';
import type { ControlClient } from './controlClient';
import { MailSection } from './MailSection';
import { OutageSection } from './OutageSection';
import { ScenarioSection } from './ScenarioSection';
import { StoreSection } from './StoreSection';
import { TripSection } from './TripSection';
import { useControlState } from './useControlState';
import { LoadingState } from '../../src/ui/LoadingState';
import { Notice } from '../../src/ui/Notice';
import { Screen } from '../../src/ui/Screen';

interface ControlPageProps {
  client: ControlClient;
  onClose: () => void;
}

export function ControlPage({ client, onClose }: ControlPageProps): ReactElement {
  const { state, hasFailed, runCommand } = useControlState(client);
  return (
    <Screen title="Controls" subtitle="Development only" onBack={onClose} testID="dev.controls">
      {hasFailed && (
        <Notice
          tone="danger"
          title="The control server isn't answering"
          message={
            'Check that "npm run dev" is running. To use this page on a phone, ' +
            'start it with "npm run dev -- --expose-controls".'
          }
        />
      )}
      {!state && !hasFailed && <LoadingState label="Loading the controls" />}
      {state && <MailSection messages={state.messages} onOpenLink={onClose} />}
      {state?.sample && (
        <>
          <ScenarioSection activeName={state.sample.scenarioName} runCommand={runCommand} />
          <ClockSection now={state.now} runCommand={runCommand} />
          <OutageSection faults={state.sample.faults} runCommand={runCommand} />
        </>
      )}
      {state && <TripSection pushes={state.pushes} runCommand={runCommand} />}
      {state && <StoreSection {...state.store} runCommand={runCommand} />}
    </Screen>
  );
}
