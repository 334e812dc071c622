import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useMyId, useSession } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { readJob } from '../api/import-job';
import { createImporter } from '../store/import-store';
import type { ImportActions, Importer, ImportState } from '../store/import-store';

let importer: Importer | null = null;

function importerOf(uid: string): Importer {
  if (importer) return importer;
  const stopWaiting = useSession.subscribe(() => {
    stopWaiting();
    importer?.close();
    importer = null;
  });
  importer = createImporter(uid);
  return importer;
}

/** Goes on with an import that a restart cut off, whichever screen opens. */
export function useResumedImport(): void {
  const uid = useMyId();
  useEffect(() => {
    let signedIn = true;
    readJob(uid).then(
      ({ job }) => signedIn && job && job.total !== null && importerOf(uid),
      reportFault,
    );
    return () => {
      signedIn = false;
    };
  }, [uid]);
}

export function useImport(): ImportActions & { state: ImportState } {
  const { store, actions } = importerOf(useMyId());
  return { ...actions, state: useStore(store) };
}
