import { DOCUMENT_VERSION } from '@cooking/core/contract';
import { SEATS, STILL_EVERY_MS, stillSchema, type Live } from '@cooking/core/live';
import { doc, setDoc } from 'firebase/firestore';
import { useEffect, useRef, type RefObject } from 'react';
import { useWatched } from '@/entities/live';
import { reportFault } from '@/modules/crash-reports';
import { firestore } from '@/modules/firebase';
import type { StillTaker } from '@/modules/live-transport';
import { useOnline } from '@/shared/query';
import { ignoreRefusal } from '../api/signals';

/** Shares stills of the view that is given the returned ref, while anyone waits for a seat. */
export function useSharedStills({ id, viewerCount }: Live): RefObject<StillTaker | null> {
  const view = useRef<StillTaker>(null);
  const wanted = useOnline() && viewerCount > SEATS;
  useEffect(() => {
    if (!wanted) return undefined;
    async function share(): Promise<void> {
      const base64Jpeg = await view.current?.takeStill().catch(reportFault);
      if (!base64Jpeg) return;
      const still = { v: DOCUMENT_VERSION, base64Jpeg };
      await setDoc(doc(firestore, 'liveStills', id), still).catch(ignoreRefusal);
    }
    void share();
    const sharing = setInterval(share, STILL_EVERY_MS);
    return () => clearInterval(sharing);
  }, [id, wanted]);
  return view;
}

/** The address of the host's latest still. */
export function useStill(liveId: string): string | null {
  const still = useWatched(`liveStills/${liveId}`, stillSchema).value;
  return still ? `data:image/jpeg;base64,${still.base64Jpeg}` : null;
}
