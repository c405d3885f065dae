import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getLocalHour } from '../../../domain/dates/time';
import { isInRange } from '../../../domain/math/numbers';
import { useClock } from '../../../hooks/useClock';
import { Moon } from '../../../ui/layout/Moon';

const CLOUD = 'M9 32a9 9 0 0 1 0-18h4a9 9 0 0 1 11-5 13 13 0 0 1 24 5h9a9 9 0 0 1 0 18z';
const DAYLIGHT_HOURS = { min: 5, max: 19 };

/** A cloud, and the sun or the moon by the time of day. */
export function Sky() {
  const hour = useClock(getLocalHour);
  const isDaytime = isInRange(hour, DAYLIGHT_HOURS);
  return (
    <>
      <View style={styles.halo}>
        {isDaytime ? <View style={styles.sun} /> : <Moon size={36} color="white" />}
      </View>
      <Svg width={66} height={32} style={styles.cloud}>
        <Path d={CLOUD} fill="white" opacity={0.85} />
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    top: 22,
    right: 8,
    width: 66,
    height: 66,
    borderRadius: 33,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(255, 255, 255, 0.32)',
  },
  sun: { width: 38, height: 38, borderRadius: 19, backgroundColor: '#FFFCEB' },
  cloud: { position: 'absolute', top: 34, left: 12 },
});
