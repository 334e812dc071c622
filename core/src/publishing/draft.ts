import { isRefusal } from '../contract';
import { renderKey, type Project } from '../editing';
import type { Decor, Post } from '../post';
import { pathsOf, type PostMedia } from './contracts';
import type { PostDetails } from './details';

const UPLOAD_TRIES = 3;

/** Refusals that the same request may get past later. */
const PASSING_CODES = ['too-fast', 'signed-out', 'not-uploaded'];

export type Sending =
  | { state: 'queued' | 'failed'; failures: number }
  /** Back among the drafts, with the server's reason if it gave one. */
  | { state: 'given-up'; code: string | null; values: Record<string, string | number> };

/** A post on its author's device, from the first clip until the server has published it. */
export type PostDraft = {
  /** The post will have this id. */
  id: string;
  updatedAt: number;
  project: Project;
  decor: Decor;
  /** The rendered files, and the `renderKey` and cover time that they were made for. */
  output: { key: string; coverSec: number; media: PostMedia } | null;
  /** Null until the author chooses. */
  type: Post['type'] | null;
  /** Null until the author changes their defaults. */
  details: PostDetails | null;
  sending: Sending | null;
};

export function blankDraft(id: string): PostDraft {
  const project = { clips: [], photos: [], filter: null, effect: null, music: null };
  return {
    id,
    updatedAt: 0,
    project: { ...project, remix: null, coverSec: 0 },
    decor: { overlay: null, texts: [] },
    output: null,
    type: null,
    details: null,
    sending: null,
  };
}

export function hasMedia({ clips, photos }: Project): boolean {
  return clips.length + photos.length > 0;
}

export function isWorthKeeping({ project, details }: PostDraft): boolean {
  return hasMedia(project) || details !== null;
}

export function isOnItsWay({ sending }: PostDraft): boolean {
  return sending !== null && sending.state !== 'given-up';
}

export function isRendered({ project, output }: PostDraft): boolean {
  return output?.key === renderKey(project) && output.coverSec === project.coverSec;
}

export function sourcesOf({ clips, photos, remix }: Project): string[] {
  return [...clips, ...photos, ...(remix ? [remix.source] : [])].map(({ path }) => path);
}

export function filesOf({ project, output }: PostDraft): string[] {
  return [...sourcesOf(project), ...pathsOf(output?.media ?? null)];
}

export function afterFailure(failuresBefore: number, error: unknown): Sending {
  if (isRefusal(error) && !PASSING_CODES.includes(error.code)) {
    return { state: 'given-up', code: error.code, values: error.values };
  }
  const failures = failuresBefore + 1;
  if (failures < UPLOAD_TRIES) return { state: 'failed', failures };
  return { state: 'given-up', code: null, values: {} };
}
