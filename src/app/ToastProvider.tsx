import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { type Toast, ToastContext } from '../hooks/useToast';
import { Button } from '../ui/controls/Button';
import { Touchable } from '../ui/controls/Touchable';
import { AppText } from '../ui/text/AppText';
import { DARK_THEME } from '../ui/theme/themes';
import { CARD_RADIUS } from '../ui/theme/tokens';
import { ThemeOverrideContext } from '../ui/theme/useTheme';

const TOAST_DURATION_MS = 5000;
/** Clears both the tab bar and a screen's footer button. */
const FOOTER_CLEARANCE = 80;

function ToastView({
  toast: { message, action, position },
  onDismiss,
}: {
  toast: Toast;
  onDismiss: () => void;
}) {
  const insets = useSafeAreaInsets();
  const offsetStyle =
    position === 'top' ? { top: insets.top + 6 } : { bottom: insets.bottom + FOOTER_CLEARANCE };

  function handleAction() {
    onDismiss();
    action?.onPress();
  }

  return (
    <ThemeOverrideContext value={DARK_THEME}>
      <Animated.View entering={FadeIn.duration(200)} style={[styles.toast, offsetStyle]}>
        <Touchable
          label={message}
          accessibilityHint="Dismisses this message"
          onPress={onDismiss}
          style={styles.message}
        >
          <AppText role="alert" weight="semibold">
            {message}
          </AppText>
        </Touchable>
        {action && <Button variant="secondary" label={action.label} onPress={handleAction} />}
      </Animated.View>
    </ThemeOverrideContext>
  );
}

/** Shows the latest toast until it is tapped or times out. */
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
        <View style={[styles.anchor, toast.position === 'top' ? { top: 0 } : { bottom: 0 }]}>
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
  anchor: { position: 'absolute', left: 0, right: 0 },
  toast: {
    position: 'absolute',
    left: 10,
    right: 10,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 10,
    borderRadius: CARD_RADIUS,
    backgroundColor: DARK_THEME.control,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1, padding: 20 },
});
