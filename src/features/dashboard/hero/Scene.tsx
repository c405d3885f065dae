import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { getGrade } from '../../../domain/stress/grade';
import { Touchable } from '../../../ui/controls/Touchable';
import { useIsBackdropVisible } from '../../../ui/layout/Screen';
import { Mascot } from '../../../ui/mascot/Mascot';
import { describeMascot, getMascotAppearance } from '../../../ui/mascot/mascotAppearance';
import type { ToneName } from '../../../ui/theme/themes';
import { Gauge } from './Gauge';
import { Landscape } from './Landscape';

export function getSceneTone(stress: number | null): ToneName {
  return stress === null ? 'sleep' : getGrade(stress);
}

interface SceneProps {
  stress: number | null;
  onMascotPress?: () => void;
}

/** The mascot inside the gauge, in front of the landscape. */
export function Scene({ stress, onMascotPress }: SceneProps) {
  const isFocused = useIsFocused();
  const isScrolledIntoView = useIsBackdropVisible();
  const appearance = getMascotAppearance(stress);
  const label = `Mascot, ${describeMascot(appearance)}`;
  const mascot = (
    <Mascot appearance={appearance} size={168} isAnimated={isFocused && isScrolledIntoView} />
  );
  return (
    <View style={styles.scene}>
      <Landscape tone={getSceneTone(stress)} />
      <Gauge stress={stress} />
      {onMascotPress ? (
        <Touchable label={label} accessibilityHint="Gives another tip" onPress={onMascotPress}>
          {mascot}
        </Touchable>
      ) : (
        <View accessible role="img" aria-label={label}>
          {mascot}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    height: 198,
    marginTop: -4,
    marginBottom: -10,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
