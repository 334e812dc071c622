import { startingAccount, type Account } from '@cooking/core/account';
import { pairId } from '@cooking/core/contract';
import type { RecipeContent } from '@cooking/core/recipe';
import { recipeOnPost } from '@cooking/core/recipe-time';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import '../../../dev/functions/stand-ins';
import { createUser, type NewUser } from '../../src/account/accounts';
import { refreshEntries } from '../../src/catalogue/refresh';
import { postDocument, type NewPost } from '../../src/post/new-post';
import { recipeDocument } from '../../src/recipe/new-recipe';
import { createFollow } from '../../src/relation/new-follow';
import { followOf } from '../../src/relation/settle';
import { versioned } from '../../src/shared/documents';
import { db } from '../../src/shared/firebase';

export { db };

export type Someone = { id: string };

export function uniqueId(): string {
  return randomUUID();
}

export function uniqueHandle(): string {
  return `cook_${randomUUID().slice(-12)}`;
}

type UserChoices = Partial<Omit<NewUser, 'account'>> & { account?: Partial<Account> };

/** An adult who has finished onboarding, not yet stored. */
export function newUser({ account, ...profile }: UserChoices = {}): NewUser {
  const adult = startingAccount({ language: 'en', birthDate: '1990-05-17' }, Date.now());
  return {
    id: uniqueId(),
    handle: uniqueHandle(),
    displayName: 'Test Cook',
    ...profile,
    account: { ...adult, interests: ['italian', 'mexican', 'vegan'], ...account },
  };
}

export async function makeUser(choices: UserChoices = {}): Promise<NewUser> {
  const user = newUser(choices);
  const batch = db.batch();
  createUser(batch, user, Date.now());
  await batch.commit();
  return user;
}

export type PostChoices = Partial<NewPost> & { id?: string };

/** A public ten-second video, not yet stored. Its media path holds no file. */
export function newPost(author: Someone, choices: Partial<NewPost> = {}): NewPost {
  return {
    authorId: author.id,
    type: 'video',
    kind: 'recipe',
    mediaPaths: [`${author.id}/${uniqueId()}.mp4`],
    durationSec: 10,
    aspectRatio: 9 / 16,
    caption: 'Supper in a hurry',
    visibility: 'everyone',
    createdAt: Date.now(),
    ...choices,
  };
}

/** Stores a post, which feeds can propose as soon as this returns. */
export async function makePost(
  author: Someone,
  { id = uniqueId(), ...choices }: PostChoices = {},
): Promise<NewPost & { id: string }> {
  const post = newPost(author, choices);
  await db.doc(`posts/${id}`).create(postDocument(post));
  await refreshEntries('post', [id]);
  return { ...post, id };
}

const FLATBREAD: RecipeContent = {
  title: 'Pan flatbread',
  description: '',
  language: 'en',
  cuisine: null,
  diets: [],
  servings: 4,
  yieldText: null,
  totalMinutes: 25,
  ingredients: [
    { id: 'flour', heading: false, text: '200 g flour' },
    { id: 'water', heading: false, text: '120 ml water' },
  ],
  steps: [
    { id: 'knead', heading: false, text: 'Knead, then rest.', timerSec: 600, videoSec: null },
    { id: 'cook', heading: false, text: 'Cook in a dry pan.', timerSec: null, videoSec: null },
  ],
  photoPath: null,
  source: null,
};

/** Stores a private recipe or, given `post`, one that is attached to a new post. */
export async function makeRecipe(
  author: Someone,
  { post, ...choices }: Partial<RecipeContent> & { post?: PostChoices } = {},
): Promise<RecipeContent & { id: string; postId: string | null }> {
  const id = uniqueId();
  const postId = post ? (post.id ?? uniqueId()) : null;
  const recipe = { ...FLATBREAD, ...choices, authorId: author.id, postId, createdAt: Date.now() };
  await db.doc(`recipes/${id}`).create(recipeDocument(recipe));
  if (postId) {
    const { cuisine, diets } = recipe;
    await makePost(author, {
      cuisine,
      diets,
      ...post,
      id: postId,
      recipe: recipeOnPost(id, recipe),
    });
  }
  return { ...recipe, id };
}

/** Stores a follow, already counted. */
export async function makeFollow(follower: Someone, followee: Someone): Promise<void> {
  const mutual = (await followOf(followee.id, follower.id).get()).exists;
  const batch = db.batch();
  createFollow(batch, { followerId: follower.id, followeeId: followee.id, mutual }, Date.now());
  await batch.commit();
}

/** Stores a block as the app would. Its trigger ends any follows a moment later. */
export async function makeBlock(blocker: Someone, blocked: Someone): Promise<void> {
  const block = { blockerId: blocker.id, blockedId: blocked.id, createdAt: Timestamp.now() };
  await db.collection('blocks').doc(pairId(blocker.id, blocked.id)).set(versioned(block));
}

/** A document's fields as the server sees them, or undefined if it is missing. */
export async function stored(path: string) {
  return (await db.doc(path).get()).data();
}
