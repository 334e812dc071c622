import { renderKey, type Project } from '@cooking/core/editing';
import { mediaPath, type MediaExtension } from '@cooking/core/media';
import { sourcesOf, type PostDraft, type PostMedia } from '@cooking/core/publishing';
import { FRAME_RATE, planPhoto, planVideo } from '@cooking/core/rendering';
import { randomUUID } from 'expo-crypto';
import { changeDraft } from '@/entities/publishing';
import { reportFault } from '@/modules/crash-reports';
import { deviceMediaStore } from '@/modules/media-store';
import type { Job } from '@/modules/renderer';
import { loadRenderer } from './load-renderer';
import { renderToFit } from './render-to-fit';

type Work = Job & { keep: (uri: string, extension: MediaExtension) => Promise<string> };
type Uncovered = Omit<PostMedia, 'thumbPath'>;

async function renderPhotos(project: Project, work: Work): Promise<Uncovered> {
  const renderer = await loadRenderer();
  const plans = project.photos.map((photo) => planPhoto(photo, project));
  const mediaPaths: string[] = [];
  for (const plan of plans) {
    if (work.signal.aborted) break;
    mediaPaths.push(await work.keep(await renderer.renderPhoto(plan, work), 'jpg'));
    work.onProgress(mediaPaths.length / plans.length);
  }
  const [ratio = null, ...others] = new Set(plans.map(({ frame }) => frame.width / frame.height));
  return { mediaPaths, durationSec: null, aspectRatio: others.length === 0 ? ratio : null };
}

async function renderClips(project: Project, work: Work): Promise<Uncovered> {
  const plan = planVideo(project);
  return {
    mediaPaths: [await work.keep(await renderToFit(plan, work), 'mp4')],
    durationSec: plan.frames / FRAME_RATE,
    aspectRatio: plan.frame.width / plan.frame.height,
  };
}

/** A video's cover comes from the rendered file, so it can never be a trimmed frame. */
async function coverOf(media: Uncovered, coverSec: number, work: Work): Promise<string> {
  const [first = ''] = media.mediaPaths;
  if (media.durationSec === null) return first;
  const sec = Math.min(coverSec, media.durationSec - 1 / FRAME_RATE);
  const renderer = await loadRenderer();
  return work.keep(await renderer.frameAt(await deviceMediaStore.getUrl(first), sec), 'jpg');
}

/** Brings a draft's files up to date with its project. Cancelled or failed, it leaves none behind. */
export async function renderDraft(
  uid: string,
  { id, project, output }: PostDraft,
  watcher: Omit<Job, 'uriOf'>,
): Promise<void> {
  const uris = new Map<string, string>();
  for (const path of sourcesOf(project)) uris.set(path, await deviceMediaStore.getUrl(path));
  let unclaimed: string[] = [];
  const work: Work = {
    ...watcher,
    uriOf: (path) => uris.get(path) ?? '',
    async keep(uri, extension) {
      const path = mediaPath(uid, randomUUID(), extension);
      unclaimed.push(path);
      await deviceMediaStore.put(path, { uri, spare: true });
      return path;
    },
  };
  try {
    const { coverSec, clips } = project;
    const key = renderKey(project);
    const render = clips.length > 0 ? renderClips : renderPhotos;
    const files = output?.key === key ? output.media : await render(project, work);
    const media = { ...files, thumbPath: await coverOf(files, coverSec, work) };
    if (watcher.signal.aborted) return;
    changeDraft(id, { output: { key, coverSec, media } });
    unclaimed = [];
  } finally {
    for (const path of unclaimed) await deviceMediaStore.remove(path).catch(reportFault);
  }
}
