const holds = new Set<Promise<void>>();

/** The video on screen is short of data: nothing else starts loading until this is released. */
export function holdDownloads(): () => void {
  let release: () => void;
  const hold = new Promise<void>((resolve) => {
    release = resolve;
  });
  holds.add(hold);
  return () => {
    holds.delete(hold);
    release();
  };
}

export async function turnToDownload(): Promise<void> {
  await Promise.all(holds);
}
