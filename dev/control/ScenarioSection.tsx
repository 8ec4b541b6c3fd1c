import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RunCommand } from './useControlState';
import { Card } from '../../src/ui/Card';
import { MenuRow } from '../../src/ui/MenuRow';
import { SectionHeading } from '../../src/ui/SectionHeading';
import { SCENARIO_NAMES, SCENARIOS, type ScenarioName } from '../noaa/scenarios';

interface ScenarioSectionProps {
  activeName: ScenarioName;
  runCommand: RunCommand;
}

export function ScenarioSection({ activeName, runCommand }: ScenarioSectionProps): ReactElement {
  return (
    <>
      <SectionHeading title="Weather" />
      <Card>
        <View role="radiogroup" aria-label="Weather scenario">
          {SCENARIO_NAMES.map((name) => (
            <MenuRow
              key={name}
              title={SCENARIOS[name].title}
              subtitle={SCENARIOS[name].summary}
              isChecked={name === activeName}
              onPress={() => runCommand('/scenario', { name })}
              testID={`dev.scenario.${name}`}
            />
          ))}
        </View>
      </Card>
    </>
  );
}
