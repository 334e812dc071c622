import { useState } from 'react';
import { useMediaUrl } from '@/entities/media';
import type { FillingImageProps } from '@/shared/components/filling-image';

type Status = 'loading' | 'ready' | 'failed';

export type StoryPhoto = {
  status: Status;
  retry: () => void;
  /** Null while there is nothing to draw. */
  image: FillingImageProps | null;
};

export function useStoryPhoto(path: string | null): StoryPhoto {
  const url = useMediaUrl(path);
  const [outcome, setOutcome] = useState<{ url: string; status: Status } | null>(null);
  const status = outcome?.url === url ? outcome.status : 'loading';
  const retry = (): void => setOutcome(null);
  if (url === null || status === 'failed') return { status, retry, image: null };
  const onLoad = (): void => setOutcome({ url, status: 'ready' });
  const onError = (): void => setOutcome({ url, status: 'failed' });
  return { status, retry, image: { url, fit: 'contain', onLoad, onError } };
}
