import { useIsFocused } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_QUESTION_LENGTH } from '../../../contracts/coach';
import { formatNumber } from '../../domain/format/formatNumber';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { IconButton } from '../../ui/controls/IconButton';
import { Card } from '../../ui/layout/Card';
import { Column } from '../../ui/layout/Column';
import { getFooterFadeStyle } from '../../ui/layout/footerFade';
import { Row } from '../../ui/layout/Row';
import { Badge } from '../../ui/text/Badge';
import { Caption } from '../../ui/text/Caption';
import {
  FONTS,
  MAX_FONT_SCALES,
  PILL_RADIUS,
  SCREEN_MARGIN,
  TEXT_STYLES,
  TOUCH_TARGET,
} from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import type { CoachConversation } from './useCoachConversation';

const COUNTER_START_LENGTH = MAX_QUESTION_LENGTH - 200;
const OFFLINE_NOTICE = 'Offline — coach needs a connection';

export function Composer({
  conversation: { isOnline, canSend, askQuestion },
}: {
  conversation: CoachConversation;
}) {
  const theme = useTheme();
  const isFocused = useIsFocused();
  const [text, setText] = useState('');
  // The field has no maxLength, which would silently cut off pasted text.
  const { length } = text.trim();
  const isTooLong = length > MAX_QUESTION_LENGTH;
  const isSendEnabled = canSend && length > 0 && !isTooLong;
  useAnnouncement(isFocused && !isOnline ? OFFLINE_NOTICE : null);

  async function sendText() {
    if (!isSendEnabled) {
      return;
    }
    setText('');
    if (!(await askQuestion(text))) {
      setText(text);
    }
  }

  return (
    <Column gap={6} style={[styles.composer, getFooterFadeStyle(theme)]}>
      {!isOnline && (
        <Row role="alert" justify="center">
          <Badge label={OFFLINE_NOTICE} tone="Fair" icon={WifiOff} />
        </Row>
      )}
      {length >= COUNTER_START_LENGTH && (
        <Caption align="right" isTabular color={isTooLong ? 'Poor' : 'secondary'}>
          {isTooLong ? 'Too long to send · ' : ''}
          {formatNumber(length)} / {formatNumber(MAX_QUESTION_LENGTH)}
        </Caption>
      )}
      <Card style={styles.field}>
        <TextInput
          aria-label="Your question"
          placeholder="Ask about your week"
          placeholderTextColor={theme.secondaryText}
          value={text}
          onChangeText={setText}
          multiline
          returnKeyType="send"
          submitBehavior="submit"
          onSubmitEditing={() => void sendText()}
          maxFontSizeMultiplier={MAX_FONT_SCALES.body}
          style={[styles.input, { color: theme.text }]}
        />
        <IconButton
          label="Send"
          icon={ArrowUp}
          variant="accent"
          disabled={!isSendEnabled}
          onPress={() => void sendText()}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  field: { flexDirection: 'row', alignItems: 'flex-end', borderRadius: PILL_RADIUS, padding: 5 },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 124,
    paddingLeft: 13,
    paddingTop: 11,
    paddingBottom: 11,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
