import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Alert, Linking, Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

import type { DestructiveConfirmation, SystemUi, TextFile } from '../services/SystemUi';

const HEALTH_APP_URL = 'x-apple-health://';

function confirmDestructiveAction({
  title,
  message,
  confirmLabel,
}: DestructiveConfirmation): Promise<boolean> {
  return new Promise(resolve => {
    Alert.alert(title, message, [
      { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
      { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
    ]);
  });
}

async function shareFile({ fileName, content }: TextFile): Promise<void> {
  const filePath = `${Dirs.CacheDir}/${fileName}`;
  await FileSystem.writeFile(filePath, content);
  try {
    // Resolves after the chosen activity has finished reading the file, or on dismissal.
    await Share.share({ url: `file://${encodeURI(filePath)}` });
  } finally {
    await FileSystem.unlink(filePath);
  }
}

export function createSystemUi(): SystemUi {
  return {
    confirmDestructiveAction,
    openAppSettings: () => Linking.openSettings(),
    openHealthApp: () => Linking.openURL(HEALTH_APP_URL),
    shareFile,
    setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  };
}
