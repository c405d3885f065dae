import { StyleSheet, View } from 'react-native';

import {
  AGE_RANGE,
  DEEP_SLEEP_GOAL_RANGE,
  DEEP_SLEEP_GOAL_STEP_MIN,
} from '../../domain/settings/settings';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Stepper } from '../../ui/controls/Stepper';
import { Card } from '../../ui/layout/Card';
import { Row } from '../../ui/layout/Row';
import { Separator } from '../../ui/layout/Separator';
import { AppText } from '../../ui/text/AppText';

const UNIT_OPTIONS = [
  { value: 'ml', label: 'ml' },
  { value: 'oz', label: 'oz' },
] as const;

export function PersonalSettings() {
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <Card style={styles.card}>
      <Stepper
        label="Age"
        value={settings.age}
        range={AGE_RANGE}
        onChange={age => updateSettings({ age })}
      />
      <Separator />
      <Stepper
        label="Deep sleep goal"
        unit="min"
        value={settings.deepSleepGoalMin}
        range={DEEP_SLEEP_GOAL_RANGE}
        step={DEEP_SLEEP_GOAL_STEP_MIN}
        onChange={deepSleepGoalMin => updateSettings({ deepSleepGoalMin })}
      />
      <Separator />
      <Row isWrapping justify="space-between">
        <AppText weight="medium">Water units</AppText>
        <View style={styles.units}>
          <SegmentedControl
            label="Water units"
            options={UNIT_OPTIONS}
            value={settings.units}
            onChange={units => updateSettings({ units })}
          />
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 11, gap: 8 },
  units: { width: 172 },
});
