import { useMutation } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useRef, useState } from 'react';
import { useMyId } from '@/entities/session';
import { exportCookbook, type Exported, type ExportProgress } from '../api/export-api';

const PROGRESS_EVERY_MS = 100;
const NOT_BEGUN = { done: 0, total: 0 };

export type CookbookExport = {
  /** Null unless it is running. */
  progress: ExportProgress | null;
  result: Exported | undefined;
  error: unknown;
  start: () => void;
  cancel: () => void;
};

export function useExport(): CookbookExport {
  const uid = useMyId();
  const running = useRef<AbortController>(null);
  const [progress, setProgress] = useState(NOT_BEGUN);
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: (signal: AbortSignal) =>
      exportCookbook(uid, signal, throttle(setProgress, PROGRESS_EVERY_MS, { trailing: false })),
  });
  useEffect(() => () => running.current?.abort(), []);
  return {
    progress: isPending ? progress : null,
    result: data,
    error,
    start: () => {
      running.current = new AbortController();
      setProgress(NOT_BEGUN);
      mutate(running.current.signal);
    },
    cancel: () => {
      running.current?.abort();
      reset();
    },
  };
}
