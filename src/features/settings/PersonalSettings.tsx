import { StyleSheet, View } from 'react-native';

import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { AgeStepper, DeepSleepGoalStepper } from '../../ui/controls/ProfileSteppers';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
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
      <AgeStepper value={settings.age} onChange={age => updateSettings({ age })} />
      <Separator />
      <DeepSleepGoalStepper
        value={settings.deepSleepGoalMin}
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
