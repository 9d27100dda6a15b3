import { isSameDay } from 'date-fns/isSameDay';
import { useIsFocused } from 'expo-router';
import { useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ScrollBody } from '@/components/Layout/ScrollBody';
import { DaySeparator } from '@/components/Message/DaySeparator';
import { MessageBubble } from '@/components/Message/MessageBubble';
import { MessageComposer } from '@/components/Message/MessageComposer';
import { EmptyState } from '@/components/State/EmptyState';
import { QueryView } from '@/components/State/QueryView';
import { SPACING } from '@/constants/theme';
import { useMarkThreadRead } from '@/hooks/messages/useMarkThreadRead';
import { useFastPolling } from '@/hooks/useFastPolling';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listThreadMessages, type ThreadMessage } from '@/services/queries/messages';

/** A new message scrolls into view unless the user is reading further up. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

type MessageListProps = {
  readonly ref: Ref<FlatList<ThreadMessage>>;
  /** Newest first. */
  readonly messages: readonly ThreadMessage[];
  readonly onLoadOlder: () => void;
};

// Inverted, so that the newest message stays above the composer when the keyboard opens.
function MessageList({ ref, messages, onLoadOlder }: MessageListProps): ReactElement {
  const { t } = useTranslation('messages');
  if (messages.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          icon="chatbubbles-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      </ScrollBody>
    );
  }
  return (
    <FlatList
      ref={ref}
      inverted
      tabIndex={0}
      data={messages}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item, index }) => {
        const { sentAt } = item.message;
        const previousSentAt = messages[index + 1]?.message.sentAt;
        const startsDay = !previousSentAt || !isSameDay(previousSentAt, sentAt);
        return (
          <View>
            {startsDay && <DaySeparator instant={sentAt} />}
            <MessageBubble {...item} />
          </View>
        );
      }}
      onEndReached={onLoadOlder}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.messages}
    />
  );
}

/** A site's messages above their composer. Fills its parent, which must not scroll. */
export function MessageThread({ siteId }: { readonly siteId: string }): ReactElement {
  const listRef = useRef<FlatList<ThreadMessage>>(null);
  const isFocused = useIsFocused();
  const { query, loadMore } = usePagedQuery({
    key: ['thread', siteId],
    entities: ['message', 'photo', 'user'],
    query: (db, limit) => listThreadMessages(db, siteId, limit),
  });
  useFastPolling(isFocused);
  useMarkThreadRead(siteId, isFocused);
  return (
    <View style={styles.thread}>
      <QueryView query={query}>
        {(messages) => <MessageList ref={listRef} messages={messages} onLoadOlder={loadMore} />}
      </QueryView>
      <MessageComposer
        key={siteId}
        siteId={siteId}
        onSent={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thread: { flex: 1 },
  messages: { paddingHorizontal: SPACING.lg },
});
