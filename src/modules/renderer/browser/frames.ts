import { FRAME_RATE, keyOut, type Cut, type VideoPlan } from '@cooking/core/rendering';
import { VideoSampleSink, type VideoSample } from 'mediabunny';
import { stage } from '@/shared/design/tokens';
import { videoTrackOf, type Opener } from './files';
import { changePixels, frameBy, grade, newCanvas, type Context } from './painting';

type Stretch = Pick<Cut, 'path' | 'fromSec' | 'speed' | 'frames'>;

/** What shows in the middle of each frame's time. Footage that ends early holds its last picture. */
async function* picturesOf(stretches: Stretch[], open: Opener): AsyncGenerator<VideoSample, void> {
  for (const { path, fromSec, speed, frames } of stretches) {
    const track = await videoTrackOf(await open(path));
    const firstSec = await track.getFirstTimestamp();
    const times = Array.from({ length: frames }, (_, frame) =>
      Math.max(firstSec, fromSec + ((frame + 0.5) * speed) / FRAME_RATE),
    );
    for await (const picture of new VideoSampleSink(track).samplesAtTimestamps(times)) {
      if (!picture) throw new Error('A frame of the video could not be read.');
      try {
        yield picture;
      } finally {
        picture.close();
      }
    }
  }
}

function drawFitted(
  context: Context,
  picture: VideoSample,
  { pane, fit }: Pick<VideoPlan, 'pane' | 'fit'>,
  left = 0,
): void {
  const scales = [pane.width / picture.displayWidth, pane.height / picture.displayHeight];
  const scale = fit === 'cover' ? Math.max(...scales) : Math.min(...scales);
  const [width, height] = [picture.displayWidth * scale, picture.displayHeight * scale];
  picture.draw(context, left + (pane.width - width) / 2, (pane.height - height) / 2, width, height);
}

/** Draws each frame of the plan in turn, and yields its number. */
export async function* drawFrames(
  plan: VideoPlan,
  context: Context,
  open: Opener,
): AsyncGenerator<number> {
  const { frame, pane, frames, remix } = plan;
  const source: Stretch[] = remix
    ? [{ path: remix.source.path, fromSec: 0, speed: 1, frames }]
    : [];
  const sourcePictures = picturesOf(source, open);
  const own = remix ? newCanvas(pane) : context;
  let drawn = 0;
  try {
    for await (const picture of picturesOf(plan.cuts, open)) {
      context.fillStyle = stage.backdrop;
      context.fillRect(0, 0, frame.width, frame.height);
      frameBy(own, plan, pane, () => drawFitted(own, picture, plan));
      const theirs = (await sourcePictures.next()).value;
      if (remix && theirs) {
        if (remix.mode === 'duet')
          drawFitted(context, theirs, { pane, fit: 'contain' }, pane.width);
        else {
          drawFitted(context, theirs, plan);
          changePixels(own, (rgba) => keyOut(rgba, remix.keyColour));
        }
        context.drawImage(own.canvas, 0, 0);
      }
      grade(context, plan);
      yield drawn++;
    }
  } finally {
    await sourcePictures.return();
  }
}
