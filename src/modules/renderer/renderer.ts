import { isRefusal } from '@cooking/core/contract';
import type { Track } from '@cooking/core/editing';
import {
  composeTrack,
  FRAME_RATE,
  frameCommand,
  PHOTO_QUALITY,
  photoCommand,
  probeCommand,
  readProbe,
  videoCommand,
} from '@cooking/core/rendering';
import { createAudioPlayer } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { Platform } from 'react-native';
import { ffmpeg, ffprobe } from './ffmpeg';
import type { Renderer } from './types';

function pathOf(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

function trackFile(track: Track): File {
  const file = new File(Paths.cache, `track-${track}.wav`);
  if (!file.exists) file.write(composeTrack(track));
  return file;
}

async function makeFile(
  extension: string,
  write: (path: string) => Promise<void>,
): Promise<string> {
  const file = new File(Paths.cache, `${randomUUID()}.${extension}`);
  try {
    await write(pathOf(file.uri));
    return file.uri;
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
}

export const renderer: Renderer = {
  measureVideo: async (uri) => readProbe(await ffprobe(probeCommand(pathOf(uri)))),

  async measurePhoto(uri) {
    const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
    return { width, height };
  },

  renderVideo: (plan, { uriOf, onProgress, signal }) =>
    makeFile('mp4', async (target) => {
      const music = plan.music && pathOf(trackFile(plan.music).uri);
      const files = { fileOf: (path: string) => pathOf(uriOf(path)), music, target };
      const onMade = (seconds: number): void => onProgress((seconds * FRAME_RATE) / plan.frames);
      const encodeWith = (encoder: string): Promise<void> =>
        ffmpeg(videoCommand(plan, files, encoder), { signal, onMade });
      if (Platform.OS === 'ios') return encodeWith('h264_videotoolbox');
      // On some Android phones the H.264 encoder will not start, and the H.265 one does.
      return encodeWith('h264_mediacodec').catch((error: unknown) => {
        if (isRefusal(error)) throw error;
        return encodeWith('hevc_mediacodec');
      });
    }),

  renderPhoto: (plan, { uriOf, signal }) =>
    makeFile('jpg', (target) =>
      ffmpeg(photoCommand(plan, pathOf(uriOf(plan.path)), target), { signal }),
    ),

  async frameAt(uri, sec) {
    // On Android the library gives the nearest key frame, which may be a second away.
    if (Platform.OS === 'android') {
      return makeFile('jpg', (target) => ffmpeg(frameCommand(pathOf(uri), sec, target)));
    }
    const time = Math.round(sec * 1000);
    return (await getThumbnailAsync(uri, { time, quality: PHOTO_QUALITY })).uri;
  },

  playTrack(track) {
    // Otherwise stopping it would shut an iPhone's sound down under the open camera.
    const player = createAudioPlayer(trackFile(track).uri, { keepAudioSessionActive: true });
    player.loop = true;
    player.play();
    return () => {
      player.pause();
      player.remove();
    };
  },
};
