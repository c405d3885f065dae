import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { formatMinuteOfDay, WEEKDAY_NAMES } from '../../domain/format/formatDate';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { Stepper } from '../../ui/controls/Stepper';
import { Touchable } from '../../ui/controls/Touchable';
import { Card } from '../../ui/layout/Card';
import { ListCard } from '../../ui/layout/ListCard';
import { Screen } from '../../ui/layout/Screen';
import { AppText } from '../../ui/text/AppText';
import { Caption } from '../../ui/text/Caption';
import { useTheme } from '../../ui/theme/useTheme';

export function WeeklyScheduleScreen() {
  const { accent, tones } = useTheme();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <Screen backdropColor={tones.accent.backdrop}>
      <Card>
        <Stepper
          label="Time"
          value={settings.weeklyHour}
          range={{ min: 0, max: 23 }}
          formatValue={hour => formatMinuteOfDay(hour * 60)}
          onChange={weeklyHour => updateSettings({ weeklyHour })}
        />
      </Card>
      <ListCard>
        {WEEKDAY_NAMES.map((name, weeklyDay) => {
          const isSelected = weeklyDay === settings.weeklyDay;
          return (
            <Touchable
              key={name}
              role="radio"
              label={name}
              aria-checked={isSelected}
              onPress={() => updateSettings({ weeklyDay })}
              style={styles.day}
            >
              <AppText weight={isSelected ? 'bold' : 'medium'}>{name}</AppText>
              {isSelected && <Check color={accent} size={20} strokeWidth={2.6} />}
            </Touchable>
          );
        })}
      </ListCard>
      <Caption align="center">Written on your iPhone, from your last 7 days.</Caption>
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: 14,
  },
});
