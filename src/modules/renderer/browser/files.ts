import memoize from 'lodash/memoize';
import { BlobSource, Input, MATROSKA, MP4, QTFF, WEBM, type InputVideoTrack } from 'mediabunny';

export type Opener = (name: string) => Promise<Input>;

export async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Opens each file once. Closing a file also frees its decoders. */
export function fileOpener(): { open: Opener; closeAll: () => void } {
  const opened: Input[] = [];
  return {
    open: memoize(async (uri: string) => {
      const source = new BlobSource(await blobAt(uri));
      const file = new Input({ source, formats: [MP4, QTFF, WEBM, MATROSKA] });
      opened.push(file);
      return file;
    }),
    closeAll: () => opened.forEach((file) => file.dispose()),
  };
}

export async function videoTrackOf(file: Input): Promise<InputVideoTrack> {
  const track = await file.getPrimaryVideoTrack();
  if (track && (await track.canDecode())) return track;
  throw new Error('The file holds no video that this browser can play.');
}
