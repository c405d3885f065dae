import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';

import { MAX_REQUESTS_PER_DAY } from '../../../contracts/coach';
import type { CoachFailure, CoachMessage } from '../../domain/coach/coachMessage';
import { getLocalDate } from '../../domain/dates/localDate';
import { MS_PER_MINUTE } from '../../domain/dates/time';
import { formatTime } from '../../domain/format/formatDate';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClock } from '../../hooks/useClock';
import { Button } from '../../ui/controls/Button';
import { SLEEPING_MASCOT } from '../../ui/mascot/mascotAppearance';
import { AppText } from '../../ui/text/AppText';
import { Caption } from '../../ui/text/Caption';
import { CARD_RADIUS } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';
import { CoachBubble } from './CoachBubble';
import { TypingIndicator } from './TypingIndicator';

const FAILURE_TEXTS = {
  timeout: 'The coach took too long to answer.',
  network: 'Couldn’t reach the coach.',
  server: 'The coach couldn’t answer just now.',
  interrupted: 'The app closed before the reply came.',
};

const STATE_ANNOUNCEMENTS = {
  sending: null,
  done: 'The coach replied',
  error: 'The coach didn’t reply',
};

function describeDailyLimit(resetAtMs: number | null, nowMs: number): string {
  const limitText = `That’s all ${MAX_REQUESTS_PER_DAY} questions for the day.`;
  if (resetAtMs === null) {
    return `${limitText} Ask again tomorrow.`;
  }
  if (resetAtMs <= nowMs) {
    return 'The daily limit has reset.';
  }
  // Rounded up, so that the limit has reset by the time shown.
  const shownAtMs = Math.ceil(resetAtMs / MS_PER_MINUTE) * MS_PER_MINUTE;
  const dayText = getLocalDate(shownAtMs) === getLocalDate(nowMs) ? 'today' : 'tomorrow';
  return `${limitText} The limit resets ${dayText} at ${formatTime(shownAtMs)}.`;
}

function FailureText({ failure }: { failure: CoachFailure }) {
  const text = useClock(nowMs =>
    failure.reason === 'dailyLimit'
      ? describeDailyLimit(failure.resetAtMs, nowMs)
      : FAILURE_TEXTS[failure.reason],
  );
  return (
    <AppText role="alert" variant="callout">
      {text}
    </AppText>
  );
}

interface QuestionMessageProps {
  question: CoachMessage;
  canRetry: boolean;
  onRetry: () => void;
}

/** The user's question as plain text, followed by its pending or failed state. */
export function QuestionMessage({
  question: { text, state, failure },
  canRetry,
  onRetry,
}: QuestionMessageProps) {
  const { accent } = useTheme();
  useAnnouncement(STATE_ANNOUNCEMENTS[state]);
  return (
    <>
      <View style={[styles.bubble, { backgroundColor: accent }]}>
        <AppText color="onAccent" selectable>
          {text}
        </AppText>
      </View>
      {state === 'sending' && <TypingIndicator />}
      {failure && (
        <CoachBubble appearance={SLEEPING_MASCOT}>
          <FailureText failure={failure} />
          <Button
            variant="secondary"
            label="Retry"
            icon={RotateCw}
            isDisabled={!canRetry}
            onPress={onRetry}
          />
          <Caption>If you feel unwell or unsafe, call a doctor or your emergency number.</Caption>
        </CoachBubble>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    borderRadius: CARD_RADIUS,
    borderBottomRightRadius: 6,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
});
