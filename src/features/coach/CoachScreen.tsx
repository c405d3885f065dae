import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Touchable } from '../../ui/controls/Touchable';
import { AppText } from '../../ui/text/AppText';
import { Caption } from '../../ui/text/Caption';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useCoachConversation } from './useCoachConversation';

const PRIVACY_NOTE = 'See what a question sends';

export function CoachScreen() {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const conversation = useCoachConversation();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, paddingTop: insets.top, backgroundColor: theme.background }}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          Coach
        </AppText>
        {Boolean(conversation.messages?.length) && (
          <Touchable
            label={PRIVACY_NOTE}
            onPress={() => navigation.navigate('CoachData')}
            style={styles.privacyNote}
          >
            <Lock color={theme.secondaryText} size={14} />
            <Caption maxFontSizeMultiplier={1.4}>{PRIVACY_NOTE}</Caption>
            <ChevronRight color={theme.secondaryText} size={14} />
          </Touchable>
        )}
      </View>
      <MessageList conversation={conversation} />
      <Composer conversation={conversation} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 10, paddingHorizontal: SCREEN_MARGIN },
  privacyNote: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: -10 },
});
