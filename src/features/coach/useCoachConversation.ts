import { useCallback, useState, useSyncExternalStore } from 'react';

import {
  retryCoachQuestion,
  saveCoachQuestion,
  sendCoachQuestion,
} from '../../actions/coach/sendCoachQuestion';
import { getLatestCoachMessages } from '../../database/coachQueries';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServices } from '../../hooks/useServices';
import { useFailureToast, useToast } from '../../hooks/useToast';

const PAGE_MESSAGE_COUNT = 30;
const STORAGE_FAILURE_MESSAGE = 'Couldn’t save this conversation. Try again.';

function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const subscribeToNetwork = useCallback(
    (listener: () => void) => networkMonitor.subscribeToChanges(listener),
    [networkMonitor],
  );
  return useSyncExternalStore(subscribeToNetwork, () => networkMonitor.isOnline());
}

export type CoachConversation = ReturnType<typeof useCoachConversation>;

export function useCoachConversation() {
  const services = useServices();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const isOnline = useIsOnline();
  const [visibleCount, setVisibleCount] = useState(PAGE_MESSAGE_COUNT);
  // One message more than is shown tells whether earlier ones exist.
  const latestMessages = useDatabaseQuery(
    useCallback(database => getLatestCoachMessages(database, visibleCount + 1), [visibleCount]),
  );
  const messages = latestMessages?.slice(0, visibleCount).reverse();

  /** Resolves true once the question is stored. The reply follows in the background. */
  async function askQuestion(text: string): Promise<boolean> {
    try {
      const questionId = await saveCoachQuestion(services, text);
      reportFailure(sendCoachQuestion(services, questionId), STORAGE_FAILURE_MESSAGE);
      return true;
    } catch {
      showToast({ message: STORAGE_FAILURE_MESSAGE });
      return false;
    }
  }

  return {
    /** Oldest first; undefined while loading. */
    messages,
    hasEarlierMessages: (latestMessages?.length ?? 0) > visibleCount,
    isOnline,
    canSend: isOnline && !messages?.some(message => message.state === 'sending'),
    askQuestion,
    retryQuestion: (questionId: string) =>
      reportFailure(retryCoachQuestion(services, questionId), STORAGE_FAILURE_MESSAGE),
    showEarlierMessages: () => setVisibleCount(visibleCount + PAGE_MESSAGE_COUNT),
  };
}
