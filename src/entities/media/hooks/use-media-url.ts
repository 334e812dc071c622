import { useEffect, useState } from 'react';
import { deviceMediaStore, sharedMediaUrl } from '@/modules/media-store';
import { useOutbox } from '@/modules/outbox';

/** Where to load a file from: this device while its upload waits, the shared store after. */
export function useMediaUrl(path: string | null): string | null {
  const onDeviceOnly = useOutbox(({ uploads }) => path !== null && uploads.has(path));
  const [found, setFound] = useState<{ path: string; url: string } | null>(null);

  useEffect(() => {
    if (path === null || !onDeviceOnly) return;
    deviceMediaStore.getUrl(path).then(
      (url) => setFound({ path, url }),
      () => setFound(null),
    );
  }, [path, onDeviceOnly]);

  if (path === null) return null;
  if (!onDeviceOnly) return sharedMediaUrl(path);
  return found?.path === path ? found.url : null;
}
