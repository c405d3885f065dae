import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Alert, Linking, Share } from 'react-native';
import { FileSystem } from 'react-native-file-access';

import { createSystemUi } from './createSystemUi';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/Caches' },
  FileSystem: { unlink: jest.fn(), writeFile: jest.fn() },
}));

const systemUi = createSystemUi();

beforeEach(() => {
  jest.clearAllMocks();
});

describe('confirmDestructiveAction', () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const confirmation = {
    title: 'Clear history?',
    message: 'This is final.',
    confirmLabel: 'Clear',
  };

  it('shows Cancel and a destructive button', () => {
    systemUi.confirmDestructiveAction(confirmation);

    expect(alert.mock.lastCall).toMatchObject([
      'Clear history?',
      'This is final.',
      [
        { text: 'Cancel', style: 'cancel' },
        { text: 'Clear', style: 'destructive' },
      ],
    ]);
  });

  it.each([
    ['Clear', true],
    ['Cancel', false],
  ])('resolves a press on %s with %s', async (label, expectedResult) => {
    const result = systemUi.confirmDestructiveAction(confirmation);
    const [, , buttons] = alert.mock.lastCall;

    buttons.find(button => button.text === label).onPress();

    expect(await result).toBe(expectedResult);
  });
});

describe('shareFile', () => {
  const share = jest.spyOn(Share, 'share');
  const file = { fileName: 'My data.csv', content: 'date,stress' };
  const files = new Map();

  beforeEach(() => {
    share.mockResolvedValue({ action: 'sharedAction' });
    FileSystem.writeFile.mockImplementation(async (path, content) => files.set(path, content));
    FileSystem.unlink.mockImplementation(async path => files.delete(path));
  });

  it('shares a percent-encoded file URL', async () => {
    await systemUi.shareFile(file);

    expect(share).toHaveBeenCalledWith({ url: 'file:///Caches/My%20data.csv' });
  });

  it('keeps the file while the share sheet is open', async () => {
    let sharedContent;
    share.mockImplementation(async () => {
      await new Promise(resolve => setTimeout(resolve));
      sharedContent = files.get('/Caches/My data.csv');
    });

    await systemUi.shareFile(file);

    expect(sharedContent).toBe('date,stress');
  });

  it('deletes the file afterwards', async () => {
    await systemUi.shareFile(file);

    expect(files.size).toBe(0);
  });

  it('deletes the file when sharing fails', async () => {
    share.mockRejectedValue(new Error('Activity failed'));

    await expect(systemUi.shareFile(file)).rejects.toThrow('Activity failed');
    expect(files.size).toBe(0);
  });
});

describe('links', () => {
  it('opens the settings page of the app', async () => {
    await systemUi.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the Health app by its URL scheme', async () => {
    await systemUi.openHealthApp();

    expect(Linking.openURL).toHaveBeenCalledWith('x-apple-health://');
  });
});

describe('setKeepAwake', () => {
  it('activates keep-awake when isEnabled is true', () => {
    systemUi.setKeepAwake(true);

    expect(activateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('deactivates keep-awake when isEnabled is false', () => {
    systemUi.setKeepAwake(false);

    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});
