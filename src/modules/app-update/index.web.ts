/** Resolves once a new service worker is in charge, or has failed to install. */
function installed(worker: ServiceWorker): Promise<void> {
  return new Promise((resolve) =>
    worker.addEventListener('statechange', () => {
      if (worker.state === 'activated' || worker.state === 'redundant') resolve();
    }),
  );
}

/** A reload alone would get the old app's files from the service worker. */
export async function getNewestApp(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  const newer = registration?.installing ?? registration?.waiting;
  if (newer) await installed(newer);
  location.reload();
}
