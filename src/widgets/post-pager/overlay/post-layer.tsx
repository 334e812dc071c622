import type { ReactElement, ReactNode } from 'react';
import { useDoubleTapLike } from '@/widgets/reaction';
import { DoubleTapContext } from '../media/tap-area';
import type { PostPartProps } from './types';

/** Wraps a whole post: it says what a double tap does, and may draw over the picture. */
export function PostLayer({
  post,
  children,
}: PostPartProps & { children: ReactNode }): ReactElement {
  const { onDoubleTap, burst } = useDoubleTapLike(post);
  return (
    <DoubleTapContext value={onDoubleTap}>
      {children}
      {burst}
    </DoubleTapContext>
  );
}
