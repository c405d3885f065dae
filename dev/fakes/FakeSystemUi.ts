import type { DestructiveConfirmation, SystemUi, TextFile } from '../../src/services/SystemUi';

export class FakeSystemUi implements SystemUi {
  /** What the user answers to a confirmation. */
  isConfirming = true;
  isKeepingAwake = false;
  readonly confirmations: DestructiveConfirmation[] = [];
  readonly openedApps: ('Settings' | 'Health')[] = [];
  readonly sharedFiles: TextFile[] = [];

  confirmDestructiveAction(confirmation: DestructiveConfirmation): Promise<boolean> {
    this.confirmations.push(confirmation);
    return Promise.resolve(this.isConfirming);
  }

  openAppSettings(): Promise<void> {
    this.openedApps.push('Settings');
    return Promise.resolve();
  }

  openHealthApp(): Promise<void> {
    this.openedApps.push('Health');
    return Promise.resolve();
  }

  shareFile(file: TextFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }

  setKeepAwake(isEnabled: boolean): void {
    this.isKeepingAwake = isEnabled;
  }
}
