import { Asset } from 'expo-asset';

export async function chime(): Promise<void> {
  const sound = new Audio(Asset.fromModule(require('./chime.wav')).uri);
  // A browser plays nothing on a page that has not been touched yet. The timer still shows.
  await sound.play().catch(() => undefined);
}
