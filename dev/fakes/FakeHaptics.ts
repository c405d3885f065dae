import type { HapticKind, Haptics } from '../../src/services/Haptics';

export class FakeHaptics implements Haptics {
  readonly playedHaptics: HapticKind[] = [];

  playHaptic(kind: HapticKind): void {
    this.playedHaptics.push(kind);
  }
}
