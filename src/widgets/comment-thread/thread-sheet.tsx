import type { CommentDraft, CommentFilter, CommentOrder } from '@cooking/core/comment';
import type { Post } from '@cooking/core/post';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useThread, WHOLE_THREAD, type ShownComment, type ThreadChoice } from '@/entities/comment';
import { useMyId } from '@/entities/session';
import { Divider, UnavailableNotice } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { useSettled } from '@/shared/query/use-settled';
import { Composer, type ComposerHandle } from './composer/composer';
import { EditBox } from './composer/edit-box';
import { ClosedLine } from './composer/parts';
import { KeyboardSheet } from './keyboard-sheet';
import { FilterBar } from './list/filter-bar';
import { ThreadHeader } from './list/thread-header';
import { nameOfList, ThreadList, type ThreadListHandle } from './list/thread-list';
import { CommentSheets } from './manage/comment-sheets';
import { SelectionBar } from './manage/selection-bar';
import { NONE_SELECTED, useSelection } from './manage/use-selection';
import { ThreadContext, type CommentSheetName, type ThreadActions } from './thread-context';

const SEARCH_PAUSE_MS = 200;

type ThreadPanelProps = {
  post: Post;
  linkedId?: string;
  order?: CommentOrder;
  filter?: CommentFilter;
  writing?: Partial<CommentDraft>;
  onSeek: ThreadActions['seek'];
  onFollow: ThreadActions['follow'];
};

type ThreadSheetProps = ThreadPanelProps & { heightShare: number; onClose: () => void };

export function ThreadSheet({ heightShare, onClose, ...panel }: ThreadSheetProps): ReactElement {
  const t = useText();
  return (
    <KeyboardSheet label={t('comment.comments')} heightShare={heightShare} onClose={onClose}>
      <ThreadPanel {...panel} />
    </KeyboardSheet>
  );
}

function ThreadPanel(props: ThreadPanelProps): ReactElement {
  const { post, linkedId, order = 'top', filter = 'all', writing, onSeek, onFollow } = props;
  const composer = useRef<ComposerHandle>(null);
  const list = useRef<ThreadListHandle>(null);
  const [chosen, setChosen] = useState<ThreadChoice>({ ...WHOLE_THREAD, order, filter, linkedId });
  const [typed, setTyped] = useState<string | null>(null);
  const [opened, setOpened] = useState<{ sheet: CommentSheetName; id: string } | null>(null);
  const [editing, setEditing] = useState<ShownComment | null>(null);

  const search = useSettled(typed?.trim() ?? '', typed ? SEARCH_PAUSE_MS : 0);
  const choice = search ? { ...WHOLE_THREAD, search } : chosen;
  const thread = useThread(post, choice);
  const { selection, select, toggle } = useSelection(nameOfList(choice));
  const comments = useMemo(
    () => thread.rows.flatMap((row) => (row.type === 'more' ? [] : row.comment)),
    [thread.rows],
  );
  const subject = opened && comments.find(({ id }) => id === opened.id);
  const hasAnyToFilter =
    useMyId() === post.authorId ||
    chosen.filter !== 'all' ||
    thread.commentCount + comments.length > 0;

  const actions = useMemo<ThreadActions>(
    () => ({
      post,
      seek: onSeek,
      follow: onFollow,
      open: (sheet, { id }) => setOpened({ sheet, id }),
      toggleSelected: toggle,
      reply: (comment) => {
        setEditing(null);
        composer.current?.replyTo(comment);
        list.current?.bringToTop(comment.id);
      },
    }),
    [post, onSeek, onFollow, toggle],
  );
  const startSelecting = useCallback(() => select(NONE_SELECTED), [select]);

  const showMyComment = useCallback(({ replyTo }: CommentDraft) => {
    if (replyTo) return;
    setTyped(null);
    setChosen((before) => (before.filter === 'all' ? before : { ...before, filter: 'all' }));
    list.current?.scrollToTop();
  }, []);

  const insteadOfComposer = selection ? (
    <SelectionBar thread={thread} comments={comments} selection={selection} onChange={select} />
  ) : editing ? (
    <EditBox key={editing.id} comment={editing} others={comments} onDone={() => setEditing(null)} />
  ) : (
    thread.closure && <ClosedLine closure={thread.closure} />
  );

  return (
    <>
      <ThreadHeader
        post={post}
        count={thread.commentCount}
        isOn={thread.closure === null}
        search={typed}
        onSearch={setTyped}
        onSelect={startSelecting}
      />
      {thread.unavailable ? (
        <UnavailableNotice />
      ) : (
        <ThreadContext value={actions}>
          {typed === null && hasAnyToFilter && (
            <FilterBar post={post} choice={chosen} onChoose={setChosen} />
          )}
          <ThreadList ref={list} thread={thread} choice={choice} selection={selection} />
          <Divider />
          {insteadOfComposer}
          <Composer
            ref={composer}
            post={post}
            draftName={post.id}
            writing={writing}
            others={comments}
            hidden={!!insteadOfComposer}
            onSent={showMyComment}
          />
          {subject && (
            <CommentSheets
              sheet={opened.sheet}
              comment={subject}
              comments={comments}
              onEdit={() => setEditing(subject)}
              onClose={() => setOpened(null)}
            />
          )}
        </ThreadContext>
      )}
    </>
  );
}
