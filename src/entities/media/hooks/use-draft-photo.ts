import { skipToken, useQuery } from '@tanstack/react-query';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { deviceMediaStore } from '@/modules/media-store';
import { keepPhoto, pickPhoto } from '@/modules/photos';

export type DraftPhoto = { uri: string | null; pick: () => Promise<void>; remove: () => void };

/** A draft's photo is in the device's media store from the moment it is chosen. */
export function useDraftPhoto(
  photoPath: string | null,
  change: (changes: { photoPath: string | null }) => void,
  longestSide: number,
): DraftPhoto {
  const myId = useMyId();
  const { data: uri = null } = useQuery({
    queryKey: ['media', 'draft', photoPath],
    queryFn: photoPath ? () => deviceMediaStore.getUrl(photoPath) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  });
  function replaceWith(path: string | null): void {
    if (photoPath) deviceMediaStore.remove(photoPath).catch(reportFault);
    change({ photoPath: path });
  }
  return {
    uri,
    remove: () => replaceWith(null),
    pick: async () => {
      const picked = await pickPhoto(longestSide);
      if (picked) replaceWith(await keepPhoto(myId, picked));
    },
  };
}
