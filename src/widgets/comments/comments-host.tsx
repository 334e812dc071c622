import { router, usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { deferred } from '@/shared/deferred';
import { closeComments, seeks, SHEET_SHARE, useCommentsRequest } from './sheet-store';
import type { CommentsRequest } from './sheet-store';

const ThreadSheet = deferred('ThreadSheet');

export function CommentsHost(): ReactElement | null {
  const request = useCommentsRequest((state) => state.request);
  useEffect(() => closeComments, []);
  return request && <OpenSheet key={request.serial} {...request} />;
}

/** The sheet belongs to the screen that opened it, and waits there while a link is followed. */
function OpenSheet(request: CommentsRequest): ReactElement | null {
  const path = usePathname();
  const [ownPath] = useState(path);
  const [leftFromId, setLeftFromId] = useState<string>();
  const isAbandoned = path !== ownPath && leftFromId === undefined;
  useEffect(() => {
    if (isAbandoned) closeComments();
  }, [isAbandoned]);
  if (path !== ownPath) return null;

  return (
    <ThreadSheet
      {...(leftFromId ? { post: request.post, linkedId: leftFromId } : request)}
      heightShare={SHEET_SHARE}
      onSeek={(seconds) => seeks.emit(request.post.id, seconds)}
      onFollow={(route, commentId) => {
        setLeftFromId(commentId);
        router.navigate(route);
      }}
      onClose={closeComments}
    />
  );
}
