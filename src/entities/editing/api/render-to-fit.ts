import { Refusal } from '@cooking/core/contract';
import { MEDIA_TYPES, type MediaRefusalCode } from '@cooking/core/media';
import { leanerPlan, type VideoPlan } from '@cooking/core/rendering';
import { files } from '@/modules/files';
import { bytesAt } from '@/modules/media-store';
import type { Job } from '@/modules/renderer';
import { loadRenderer } from './load-renderer';

/** An encoder may overshoot its bit rate on busy footage, so it gets one more, leaner try. */
export async function renderToFit(plan: VideoPlan, job: Job, mayRetry = true): Promise<string> {
  const renderer = await loadRenderer();
  const uri = await renderer.renderVideo(plan, job);
  const bytes = await bytesAt(uri);
  if (bytes <= MEDIA_TYPES.mp4.maxBytes) return uri;
  files.removeTemporary(uri);
  if (!mayRetry) throw new Refusal<MediaRefusalCode>('file-too-large');
  return renderToFit(leanerPlan(plan, bytes), job, false);
}
