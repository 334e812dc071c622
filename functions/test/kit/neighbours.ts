import { recordView } from '@cooking/core/feed';
import { cellAt } from '@cooking/core/nearby';
import { Timestamp } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';
import { refreshEntries } from '../../src/catalogue/refresh';
import { handleRecordView } from '../../src/feed/record-view';
import { handleSendReport } from '../../src/report/reports';
import { handleCountShare } from '../../src/share/count';
import { callerOf } from './call';
import { makeCollection, makePicture, makeSave } from './cookbook';
import { makeChoice, makeComment } from './engagement';
import { makeMessage } from './inbox';
import { linger, makeLive } from './live';
import { db, makeFollow, makePost, makeRecipe, makeUser, uniqueId } from './make';
import { fund, giftTo } from './money';

export function uniqueWord() {
  return Array.from({ length: 12 }, () => 'bcdfghjkmnpqvwxz'[randomInt(16)]).join('');
}

/** A position at which no other test has put anyone. */
export function uniquePlace() {
  return { latitude: randomInt(-6e6, 6e6) / 1e5, longitude: randomInt(-17e6, 17e6) / 1e5 };
}

async function publish(cook, dish: string) {
  const { word } = cook;
  const picture = await makePicture(cook);
  const still = {
    mediaPaths: [picture],
    thumbPath: picture,
    durationSec: null,
    caption: `${dish} ${word}`,
  };
  const recipe = await makeRecipe(cook, {
    title: dish,
    description: word,
    post: { ...still, type: 'photo', hashtags: [word] },
  });
  const post = { id: recipe.postId };
  const [story, note, live, collectionId] = await Promise.all([
    makePost(cook, { ...still, type: 'story', expiresAt: Date.now() + 3_600_000 }),
    makeComment(cook, post, `A note from ${word}`),
    makeLive(cook, { title: `Live with ${word}` }),
    makeCollection(cook, `Shelf of ${word}`, { visibility: 'everyone' }),
    fund(cook, { coins: 100 }),
  ]);
  return { ...cook, dish, recipe, post, story, note, live, collectionId };
}

async function takePart(guest, host) {
  const { post, note, live } = host;
  const { id, handle, word } = guest;
  const caller = callerOf(guest);
  const stay = { id: uniqueId(), postId: post.id, watchedSec: 3, completed: true };
  const said = { liveId: live.id, authorId: id, handle, kind: 'text', body: word };
  const asking = { kind: 'question', lineId: 'flour' };
  const question = await makeComment(guest, post, `Which flour, asks ${word}?`, asking);
  await makeComment(host, post, `Plain flour, says ${host.word}`, { repliesTo: question.id });
  const thanks = await makeComment(guest, post, `Thanks from ${word}`, { repliesTo: note.id });
  await makeComment(host, post, 'You are welcome', { repliesTo: thanks.id });
  await handleRecordView(recordView.input.parse(stay), caller);
  await makeSave(guest, host.recipe, { collectionIds: [guest.collectionId] });
  await giftTo(guest, { type: 'post', id: post.id }, 'ice-cream');
  await Promise.all([
    makeChoice(guest, post),
    makeChoice(guest, post, { emoji: '🔥', comment: note }),
    handleCountShare({ type: 'post', id: post.id }, caller),
    handleSendReport(
      { targetType: 'post', targetId: post.id, reason: 'spam', details: word },
      caller,
    ),
    makeMessage(guest, host, `Hello from ${word}`),
    linger(live, guest),
    db.collection('liveLines').add({ v: 1, ...said, createdAt: Timestamp.now() }),
  ]);
}

/**
 * Friends in one place, who have each posted, gone live and taken part in all that the others made.
 * Each has a `word` that is in their name, their handle and whatever they wrote, and nowhere else.
 */
export async function makeNeighbours(count: number) {
  const [dish, place] = [uniqueWord(), uniquePlace()];
  const people = await Promise.all(
    Array.from({ length: count }, async () => {
      const [id, word] = [uniqueId(), uniqueWord()];
      const user = await makeUser({
        id,
        handle: `${word}_cooks`,
        displayName: `${dish} ${word}`,
        avatarPath: await makePicture({ id }),
        isCreator: true,
        account: { nearbyCell: cellAt(place) },
      });
      return { ...user, word, place };
    }),
  );
  const pairsOf = (all) => all.flatMap((a) => all.filter((b) => b !== a).map((b) => [a, b]));
  for (const [a, b] of pairsOf(people)) await makeFollow(a, b);
  await refreshEntries(
    'person',
    people.map(({ id }) => id),
  );
  const cooks = await Promise.all(people.map((person) => publish(person, dish)));
  for (const [guest, host] of pairsOf(cooks)) await takePart(guest, host);
  return cooks;
}
