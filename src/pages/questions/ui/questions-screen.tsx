import { QUEUES, type Queue, type QueuedComment } from '@cooking/core/comment';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useCommentQueue } from '@/entities/comment';
import {
  IconButton,
  PagedList,
  RowsSkeleton,
  Screen,
  ScreenHeader,
  SectionTabs,
} from '@/shared/components';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { AnswerSheet } from '@/widgets/comment-thread';
import { QueuedRow } from '../components/queued-row';

/** What waits for a creator, from all of their posts. */
export function QuestionsScreen(): ReactElement {
  const t = useText();
  const asked = useLocalSearchParams<{ queue?: string }>().queue;
  const [queue, setQueue] = useState<Queue>(QUEUES.find((name) => name === asked) ?? 'unanswered');
  const [answering, setAnswering] = useState<QueuedComment | null>(null);
  const { query, stillWaits } = useCommentQueue(queue);
  return (
    <Screen>
      <ScreenHeader
        title={t('comment.queue')}
        actions={
          <IconButton
            icon="shield-checkmark-outline"
            label={t('comment.settings')}
            onPress={() => router.push(routes.commentSettings)}
          />
        }
      />
      <SectionTabs
        sections={QUEUES}
        nameOf={(name) => t(`comment.filter-${name}`)}
        value={queue}
        onChange={setQueue}
      />
      <PagedList
        key={queue}
        query={query}
        keep={stillWaits}
        skeleton={<RowsSkeleton />}
        empty={{
          icon: 'checkmark-done-outline',
          title: t(`comment.none-${queue}`),
          hint: t(`comment.none-${queue}Hint`),
        }}
        renderItem={({ item }) => <QueuedRow comment={item} onAnswer={() => setAnswering(item)} />}
      />
      {answering && <AnswerSheet question={answering} onClose={() => setAnswering(null)} />}
    </Screen>
  );
}
