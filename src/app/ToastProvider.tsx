import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { type Toast, ToastContext } from '../hooks/useToast';
import { Button } from '../ui/controls/Button';
import { AppText } from '../ui/text/AppText';
import { DARK_THEME, LIGHT_THEME } from '../ui/theme/themes';
import { PILL_RADIUS, SCREEN_MARGIN, TOUCH_TARGET } from '../ui/theme/tokens';
import { ThemeOverrideContext, useTheme } from '../ui/theme/useTheme';

const TOAST_DURATION_MS = 6000;

function ToastView({
  toast: { message, action },
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}) {
  const inverseTheme = useTheme().isDark ? LIGHT_THEME : DARK_THEME;
  const top = useSafeAreaInsets().top + 4;

  function handleAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <ThemeOverrideContext value={inverseTheme}>
      <Animated.View
        entering={FadeInUp.duration(200)}
        style={[styles.toast, { top, backgroundColor: inverseTheme.card }]}
      >
        <AppText
          role="alert"
          variant="callout"
          weight="semibold"
          style={[styles.message, !action && styles.messageWithoutAction]}
        >
          {message}
        </AppText>
        {action && <Button variant="plain" label={action.label} onPress={handleAction} />}
      </Animated.View>
    </ThemeOverrideContext>
  );
}

/** Shows the latest toast at the top, where it covers neither the drink buttons nor Back. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={styles.anchor}>
          {/* Native modals cover the root view. The prop keeps VoiceOver from being trapped here. */}
          <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
            <ToastView toast={toast} onDismiss={() => setToast(null)} />
          </FullWindowOverlay>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: 0, right: 0 },
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN + TOUCH_TARGET,
    right: SCREEN_MARGIN + TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: PILL_RADIUS,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1, paddingVertical: 14, paddingLeft: 18 },
  messageWithoutAction: { paddingRight: 18, textAlign: 'center' },
});
