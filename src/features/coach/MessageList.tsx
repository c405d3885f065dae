import { type ComponentRef, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { formatRelativeDate } from '../../domain/format/formatDate';
import { useToday } from '../../hooks/useClock';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { Column } from '../../ui/layout/Column';
import { Row } from '../../ui/layout/Row';
import { Caption } from '../../ui/text/Caption';
import { CARD_GAP, SCREEN_MARGIN } from '../../ui/theme/tokens';
import { AVATAR_COLUMN_WIDTH, CoachBubble } from './CoachBubble';
import { CoachIntroduction } from './CoachIntroduction';
import { QuestionMessage } from './QuestionMessage';
import { ReplyMarkdown } from './ReplyMarkdown';
import type { CoachConversation } from './useCoachConversation';

const FIRST_QUESTIONS = [
  'How was my week?',
  'Train or rest today?',
  'How did I sleep?',
  'What is HRV?',
];

export function MessageList({ conversation }: { conversation: CoachConversation }) {
  const { messages, hasEarlierMessages, canSend, askQuestion, retryQuestion, showEarlierMessages } =
    conversation;
  const today = useToday();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const anchorRef = useRef({ questionId: '', y: 0, isFollowed: true });
  const isEmpty = messages?.length === 0;
  const latestQuestion = messages?.filter(message => message.role === 'user').at(-1);
  const suggestions = isEmpty ? FIRST_QUESTIONS : (messages?.at(-1)?.suggestions ?? []);

  // Scrolling to the latest question, not to the end, shows a long reply from its first line.
  function scrollToAnchor() {
    if (anchorRef.current.isFollowed) {
      scrollViewRef.current?.scrollTo({ y: isEmpty ? 0 : anchorRef.current.y });
    }
  }

  function handleQuestionLayout(questionId: string, event: LayoutChangeEvent) {
    const isFollowed = anchorRef.current.isFollowed || questionId !== anchorRef.current.questionId;
    anchorRef.current = { questionId, y: event.nativeEvent.layout.y, isFollowed };
    scrollToAnchor();
  }

  function handleShowEarlier() {
    anchorRef.current.isFollowed = false;
    showEarlierMessages();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToAnchor}
      onContentSizeChange={scrollToAnchor}
      contentContainerStyle={styles.content}
    >
      {isEmpty && <CoachIntroduction />}
      {hasEarlierMessages && (
        <Button variant="plain" label="Show earlier messages" onPress={handleShowEarlier} />
      )}
      {messages?.map((message, index) => (
        <Column
          key={message.id}
          gap={CARD_GAP}
          onLayout={
            message === latestQuestion
              ? event => handleQuestionLayout(message.id, event)
              : undefined
          }
        >
          {message.date !== messages[index - 1]?.date && (
            <Caption align="center">{formatRelativeDate(message.date, today)}</Caption>
          )}
          {message.role === 'user' ? (
            <QuestionMessage
              question={message}
              canRetry={canSend}
              onRetry={() => retryQuestion(message.id)}
            />
          ) : (
            <CoachBubble>
              <ReplyMarkdown markdown={message.text} />
            </CoachBubble>
          )}
        </Column>
      ))}
      <View style={!isEmpty && styles.followUps}>
        <Row isWrapping justify={isEmpty ? 'center' : 'flex-start'}>
          {suggestions.map(question => (
            <Chip
              key={question}
              label={question}
              isDisabled={!canSend}
              onPress={() => void askQuestion(question)}
            />
          ))}
        </Row>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: CARD_GAP,
  },
  followUps: { marginLeft: AVATAR_COLUMN_WIDTH },
});
