import once from 'lodash/once';
import { Vibration } from 'react-native';

const BUZZES_MS = [0, 400, 200, 400, 200, 400];

const loadPlayer = once(async () => {
  const { createAudioPlayer } = await import('expo-audio');
  // Otherwise iOS stops cook mode's video when the chime ends.
  return createAudioPlayer(require('./chime.wav'), { keepAudioSessionActive: true });
});

/** The app's own alert, for when it may not raise a notification. */
export async function chime(): Promise<void> {
  Vibration.vibrate(BUZZES_MS);
  const player = await loadPlayer();
  await player.seekTo(0);
  player.play();
}
