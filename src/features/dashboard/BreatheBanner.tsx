import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';

import { getGrade } from '../../domain/stress/grade';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { TouchableCard } from '../../ui/layout/Card';
import { Column } from '../../ui/layout/Column';
import { GradientFill } from '../../ui/layout/GradientFill';
import { AppText } from '../../ui/text/AppText';
import { LIGHT_THEME, type Theme } from '../../ui/theme/themes';
import { PILL_RADIUS } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

const PROMINENT_COLORS = {
  title: 'white',
  subtitle: 'white',
  icon: 'white',
  iconBackground: 'rgba(255, 255, 255, 0.18)',
  button: LIGHT_THEME.accent,
  buttonBackground: 'white',
};

function getQuietColors({
  text,
  secondaryText,
  tones: { accent },
}: Theme): typeof PROMINENT_COLORS {
  return {
    title: text,
    subtitle: secondaryText,
    icon: accent.fill,
    iconBackground: accent.tint,
    button: accent.text,
    buttonBackground: accent.tint,
  };
}

/** Quiet on a Fair day, which is the most common grade, and prominent on a Poor day. */
export function BreatheBanner({ stress }: { stress: number }) {
  const theme = useTheme();
  const navigation = useAppNavigation();
  const grade = getGrade(stress);
  if (grade !== 'Fair' && grade !== 'Poor') {
    return null;
  }
  const isProminent = grade === 'Poor';
  const colors = isProminent ? PROMINENT_COLORS : getQuietColors(theme);
  const subtitle = isProminent ? 'One minute helps you settle' : 'A quiet minute, any time';
  return (
    <TouchableCard
      label={`Breathe. ${subtitle}`}
      onPress={() => navigation.navigate('Breathing')}
      style={styles.banner}
    >
      {isProminent && <GradientFill direction="right" startColor="#4347D0" endColor="#7455E0" />}
      <View style={[styles.icon, { backgroundColor: colors.iconBackground }]}>
        <Wind color={colors.icon} size={20} />
      </View>
      <Column isFlexible>
        <AppText weight="bold" style={{ color: colors.title }}>
          Breathe
        </AppText>
        <AppText variant="caption" style={{ color: colors.subtitle }}>
          {subtitle}
        </AppText>
      </Column>
      <View style={[styles.button, { backgroundColor: colors.buttonBackground }]}>
        <AppText
          variant="callout"
          weight="bold"
          maxFontSizeMultiplier={1.3}
          style={{ color: colors.button }}
        >
          Start
        </AppText>
      </View>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 14,
    overflow: 'hidden',
  },
  icon: { width: 40, height: 40, borderRadius: 20, alignItems: 'center', justifyContent: 'center' },
  button: { borderRadius: PILL_RADIUS, paddingVertical: 8, paddingHorizontal: 16 },
});
