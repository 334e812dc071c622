import { isRefusal, Refusal } from '@cooking/core/contract';
import { isTooLong, renderKey, type EditingRefusalCode } from '@cooking/core/editing';
import { POST_LIMITS } from '@cooking/core/post';
import { isRendered, type PostDraft } from '@cooking/core/publishing';
import throttle from 'lodash/throttle';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { renderDraft } from '../api/render-draft';

/** Dragging a slider makes many changes, and only the last is worth rendering. */
const SETTLE_MS = 500;
/** Redrawing the editor for every frame would slow the rendering down. */
const PROGRESS_EVERY_MS = 300;

const TOO_LONG = new Refusal<EditingRefusalCode>('post-full', POST_LIMITS);

export type Rendering =
  | { state: 'done' }
  | { state: 'running'; share: number; cancel: () => void }
  /** Without an error, its author cancelled it. */
  | { state: 'stopped'; error: unknown; resume?: () => void };

/** Renders a draft after each change to it. A newer change cancels the older rendering. */
export function useRendering(draft: PostDraft): Rendering {
  const myId = useMyId();
  const wanted = `${draft.project.coverSec} ${renderKey(draft.project)}`;
  const [share, setShare] = useState(0);
  const [stopped, setStopped] = useState<{ wanted: string; error: unknown } | null>(null);
  if (stopped && stopped.wanted !== wanted) setStopped(null);

  const render = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const onProgress = throttle(setShare, PROGRESS_EVERY_MS, { trailing: false });
      await renderDraft(myId, draft, { signal, onProgress });
    } catch (fault) {
      if (signal.aborted) return;
      if (!isRefusal(fault)) reportFault(fault);
      const error = isRefusal(fault) ? fault : new Refusal<EditingRefusalCode>('render-failed');
      setStopped({ wanted, error });
    }
  });

  const tooLong = isTooLong(draft.project.clips);
  const running = !isRendered(draft) && !tooLong && !stopped;
  useEffect(() => {
    if (!running) return undefined;
    const stop = new AbortController();
    const wait = setTimeout(() => render(stop.signal), SETTLE_MS);
    return () => {
      clearTimeout(wait);
      stop.abort();
      setShare(0);
    };
  }, [running, wanted]);

  if (tooLong) return { state: 'stopped', error: TOO_LONG };
  if (stopped) return { state: 'stopped', error: stopped.error, resume: () => setStopped(null) };
  if (!running) return { state: 'done' };
  return {
    state: 'running',
    share,
    cancel: () => setStopped({ wanted, error: null }),
  };
}
