import { Screen } from '../../ui/layout/Screen';
import { AppText } from '../../ui/text/AppText';
import { Caption } from '../../ui/text/Caption';
import { GroupLabel } from '../../ui/text/GroupLabel';
import { ConnectionSettings } from './ConnectionSettings';
import { DataSettings } from './DataSettings';
import { NotificationSettings } from './NotificationSettings';
import { PersonalSettings } from './PersonalSettings';

export function SettingsScreen() {
  return (
    <Screen>
      <AppText role="heading" variant="title">
        Settings
      </AppText>
      <GroupLabel>Notifications</GroupLabel>
      <NotificationSettings />
      <GroupLabel>You</GroupLabel>
      <PersonalSettings />
      <GroupLabel>Connections</GroupLabel>
      <ConnectionSettings />
      <GroupLabel>Your data</GroupLabel>
      <DataSettings />
      <Caption align="center">Wellness information, not medical advice.</Caption>
    </Screen>
  );
}
