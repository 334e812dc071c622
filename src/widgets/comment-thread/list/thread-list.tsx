import { isRefusal } from '@cooking/core/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useInsertionEffect,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Row, Thread, ThreadChoice } from '@/entities/comment';
import { AppText, Chip, ListEnd, Notice, QueryState, RowsSkeleton } from '@/shared/components';
import { space } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { useReducedMotion } from '@/shared/platform/feel';
import { isSelected, type Selection } from '../manage/use-selection';
import { CommentRow } from '../row/comment-row';
import { MoreReplies } from '../row/more-replies';

const SCREENFUL = 8;

/** As on a phone. The web's default is twice this, and a new comment moves every row that is drawn. */
const DRAW_DISTANCE = 250;

export type ThreadListHandle = {
  scrollToTop: () => void;
  /** Keeps a comment in sight above the keyboard. */
  bringToTop: (commentId: string) => void;
};

type ThreadListProps = {
  ref: Ref<ThreadListHandle>;
  thread: Thread;
  choice: ThreadChoice;
  selection: Selection | null;
};

export function nameOfList({ order, filter, search }: ThreadChoice): string {
  return [order, filter, search].join();
}

export function ThreadList({ ref, thread, choice, selection }: ThreadListProps): ReactElement {
  const t = useText();
  const stayStill = useReducedMotion();
  const list = useRef<FlashListRef<Row>>(null);
  const { rows, replies, list: query, linkError, newCount } = thread;
  const { fetchNextPage } = query;
  const canGoOn = query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;
  const needsMore = canGoOn && (rows.length < SCREENFUL || selection?.all);
  useEffect(() => {
    if (needsMore) void fetchNextPage({ cancelRefetch: false });
  }, [needsMore, fetchNextPage, query.dataUpdatedAt]);

  // The list keeps what is being read in place when rows come or go above it. At the very top, new
  // rows should push in instead, and preparing for an animation is how it is told so.
  const firstId = rows[0]?.id;
  useInsertionEffect(() => {
    const isAtTop = (list.current?.getAbsoluteLastScrollOffset() ?? 0) <= 0;
    if (isAtTop) list.current?.prepareForLayoutAnimationRender();
  }, [firstId]);

  function scrollToTop(): void {
    list.current?.prepareForLayoutAnimationRender();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }
  function bringToTop(commentId: string): void {
    const index = rows.findIndex((row) => row.type !== 'more' && row.comment.id === commentId);
    const layout = index < 0 ? undefined : list.current?.getLayout(index);
    if (layout) list.current?.scrollToOffset({ offset: layout.y, animated: !stayStill });
  }
  useImperativeHandle(ref, () => ({ scrollToTop, bringToTop }));

  function renderRow({ item }: { item: Row }): ReactElement {
    if (item.type === 'more') {
      const { parentId, count } = item;
      return (
        <MoreReplies
          count={count}
          status={replies.statusOf(parentId)}
          onPress={() => replies.advance(parentId)}
        />
      );
    }
    const { comment } = item;
    return (
      <CommentRow
        comment={comment}
        nested={item.type === 'reply'}
        marked={comment.id === choice.linkedId}
        selected={selection ? isSelected(selection, comment.id) : undefined}
      />
    );
  }

  const isWhole = choice.filter === 'all' && !choice.search;
  const empty = query.data && !query.hasNextPage && (
    <Notice
      icon={isWhole ? 'chatbubbles-outline' : 'search-outline'}
      title={t(isWhole ? 'comment.none' : 'comment.noMatch')}
      hint={
        isWhole && thread.closure ? '' : t(isWhole ? 'comment.noneHint' : 'comment.noMatchHint')
      }
    />
  );
  const linkFault = !!linkError && (
    <AppText
      role="alert"
      variant="small"
      color="secondary"
      align="center"
      style={{ padding: space.md }}
    >
      {isRefusal(linkError) ? t('comment.error-comment-gone') : describeError(t, linkError)}
    </AppText>
  );

  return (
    <View style={styles.room}>
      {linkFault}
      <FlashList
        key={nameOfList(choice)}
        ref={list}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={{ paddingTop: space.sm }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        onEndReached={() => canGoOn && void fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
        ListEmptyComponent={empty || null}
        ListFooterComponent={
          query.data ? (
            <ListEnd query={query} />
          ) : (
            <QueryState query={query} skeleton={<RowsSkeleton />} />
          )
        }
      />
      {newCount > 0 && (
        <View style={styles.pill}>
          <Chip
            selected
            icon="arrow-up"
            label={t('comment.newOnes', { count: newCount })}
            onPress={() => {
              thread.showNew();
              scrollToTop();
            }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  pill: { position: 'absolute', top: 0, alignSelf: 'center' },
});
