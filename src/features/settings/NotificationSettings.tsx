import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Switch } from 'react-native';

import {
  type NotificationSetting,
  setNotificationEnabled,
} from '../../actions/notifications/setNotificationEnabled';
import { formatMinuteOfDay, WEEKDAY_NAMES } from '../../domain/format/formatDate';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useFailureToast } from '../../hooks/useToast';
import { Button } from '../../ui/controls/Button';
import { ListCard } from '../../ui/layout/ListCard';
import { ListRow } from '../../ui/layout/ListRow';
import { Notice } from '../../ui/layout/Notice';
import { useTheme } from '../../ui/theme/useTheme';
import { useNotificationPermission } from './useNotificationPermission';

export function NotificationSettings() {
  const { tones } = useTheme();
  const services = useServices();
  const settings = useSettings();
  const navigation = useAppNavigation();
  const reportFailure = useFailureToast();
  const { hasPermission, setHasPermission } = useNotificationPermission();
  const [hasRequestedPermission, setHasRequestedPermission] = useState(false);
  // Keeps a switch at its new position while the permission prompt is open.
  const [pendingValues, setPendingValues] = useState<Partial<Record<NotificationSetting, boolean>>>(
    {},
  );

  const isEnabled = (setting: NotificationSetting) => settings[setting] && hasPermission;
  const isBlocked =
    !hasPermission && (hasRequestedPermission || settings.nudgesEnabled || settings.weeklyEnabled);

  async function changeSetting(setting: NotificationSetting, value: boolean) {
    setPendingValues({ [setting]: value });
    try {
      const isAllowed = await setNotificationEnabled(services, setting, value);
      if (value) {
        setHasPermission(isAllowed);
        setHasRequestedPermission(true);
      }
    } finally {
      setPendingValues({});
    }
  }

  function renderSwitch(setting: NotificationSetting, label: string) {
    return (
      <Switch
        accessibilityLabel={label}
        value={pendingValues[setting] ?? isEnabled(setting)}
        trackColor={{ true: tones.Great.fill, false: tones.neutral.muted }}
        onValueChange={value =>
          reportFailure(changeSetting(setting, value), 'Couldn’t save that change. Try again.')
        }
        style={{ alignSelf: 'center' }}
      />
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={Bell}
          tone="energy"
          title="Stress nudges"
          subtitle="At most one every 4 hours"
        >
          {renderSwitch('nudgesEnabled', 'Stress nudges')}
        </ListRow>
        <ListRow
          icon={Calendar}
          tone="accent"
          title="Weekly summary"
          subtitle="HRV, sleep and two tips"
        >
          {renderSwitch('weeklyEnabled', 'Weekly summary')}
        </ListRow>
        {isEnabled('weeklyEnabled') && (
          <ListRow
            icon={Clock}
            tone="accent"
            title="Delivered"
            value={[
              WEEKDAY_NAMES[settings.weeklyDay],
              formatMinuteOfDay(settings.weeklyHour * 60),
            ].join(', ')}
            hasChevron
            onPress={() => navigation.navigate('WeeklySchedule')}
          />
        )}
      </ListCard>
      {isBlocked && Object.keys(pendingValues).length === 0 && (
        <Notice
          icon={BellOff}
          tone="Fair"
          title="Notifications are turned off"
          message="Allow notifications for Stress Recovery in your iPhone’s Settings, then come back here."
        >
          <Button
            variant="secondary"
            label="Open iPhone Settings"
            onPress={() =>
              reportFailure(services.systemUi.openAppSettings(), 'Couldn’t open Settings.')
            }
          />
        </Notice>
      )}
    </>
  );
}
