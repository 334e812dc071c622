import { DISPLAY_NAME_LIMIT, HANDLE_LIMIT, handleSchema } from '@cooking/core/profile';
import { fold } from '@cooking/core/text';
import truncate from 'lodash/truncate';
import { createHash } from 'node:crypto';
import { realpath, stat } from 'node:fs/promises';
import path from 'node:path';
import type { SeedContent, SeedCook, SeedPost } from '../../demo/types';
import { readRecipeFile, type FileRecipe } from '../recipe-file';
import { loadClip, loadPicture } from './load-media';

const UNNAMED_AUTHOR = 'Community kitchen';
const MOST_HASHTAGS = 10;

/** Clips are the freshest, so that For You opens with something to watch. */
const AGE_IN_HOURS = { clip: [0, 12], picture: [24, 96], text: [96, 336] } as const;

/** `warnings` name whatever was left out. */
export type FileContent = SeedContent & { warnings: string[] };

type Media = { picture: string | null; clip: string | null };

function digest(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 20);
}

/** The same name gets the same handle from any file. A digest keeps "Éric" apart from "Eric". */
function handleFor(name: string): string {
  const plain = name.toLowerCase().replaceAll(' ', '_');
  if (handleSchema.safeParse(plain).success) return plain;
  const stem =
    fold(name)
      .match(/[a-z0-9]+/g)
      ?.join('_') ?? 'cook';
  const ending = `_${digest(name).slice(0, 6)}`;
  return stem.slice(0, HANDLE_LIMIT - ending.length) + ending;
}

function cookOf({ authorName, content }: FileRecipe): SeedCook {
  const name = authorName.normalize() || UNNAMED_AUTHOR;
  return {
    handle: handleFor(name),
    displayName: truncate(name, { length: DISPLAY_NAME_LIMIT, omission: '…' }),
    bio: '',
    language: content.language ?? 'en',
    interests: [],
    avatarFile: null,
    follows: [],
  };
}

function asHashtag(keyword: string): string {
  return keyword.toLowerCase().replace(/\P{ID_Continue}/gu, '');
}

function postOf({ content, keywords }: FileRecipe, authorHandle: string, media: Media): SeedPost {
  // Not the file's identifier, which another file may give to another recipe.
  const lines = [...content.ingredients, ...content.steps].map(({ text }) => text);
  const key = digest([authorHandle, content.title, lines]);
  const ageWithoutClip = media.picture ? AGE_IN_HOURS.picture : AGE_IN_HOURS.text;
  const [newest, oldest] = media.clip ? AGE_IN_HOURS.clip : ageWithoutClip;
  return {
    key,
    authorHandle,
    kind: 'recipe',
    caption: content.title,
    hashtags: [...new Set(keywords.map(asHashtag))].filter(Boolean).slice(0, MOST_HASHTAGS),
    cuisine: content.cuisine,
    diets: content.diets,
    hoursAgo: newest + ((oldest - newest) * parseInt(key.slice(0, 4), 16)) / 0xffff,
    pictureFiles: media.picture ? [media.picture] : [],
    clipFile: media.clip,
    recipe: content,
  };
}

/** The reader has checked the path as written, but a link may still lead elsewhere. */
async function requireFileIn(folder: string, file: string): Promise<void> {
  const stats = await stat(file).catch(() => null);
  if (!stats?.isFile()) throw new Error(`${file} is missing.`);
  const route = path.relative(await realpath(folder), await realpath(file));
  if (path.isAbsolute(route) || route.split(path.sep)[0] === '..') {
    throw new Error(`${file} leads outside the recipe file's folder.`);
  }
}

/** A recipe file as cooks and posts. Throws only if it gives no recipe at all. */
export async function fileContent(recipeFile: string): Promise<FileContent> {
  const { recipes, error } = await readRecipeFile(recipeFile);
  if (recipes.length === 0) throw new Error(error ?? `"${recipeFile}" holds no recipe.`);
  const warnings = error ? [error] : [];

  async function usable(
    title: string,
    file: string | null,
    load: (file: string) => Promise<unknown>,
  ) {
    if (!file) return null;
    try {
      await requireFileIn(path.dirname(recipeFile), file);
      await load(file);
      return file;
    } catch (fault) {
      if (!(fault instanceof Error)) throw fault;
      warnings.push(`${fault.message} "${title}" goes without it.`);
      return null;
    }
  }

  const cooks = new Map<string, SeedCook>();
  const posts: SeedPost[] = [];
  for (const recipe of recipes) {
    const cook = cookOf(recipe);
    if (!cooks.has(cook.handle)) cooks.set(cook.handle, cook);
    const picture = await usable(recipe.content.title, recipe.imagePath, loadPicture);
    const clip = await usable(recipe.content.title, recipe.videoPath, loadClip);
    posts.push(postOf(recipe, cook.handle, { picture, clip }));
  }
  return { cooks: [...cooks.values()], posts, warnings };
}
