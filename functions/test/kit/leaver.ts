import { orderBoost } from '@cooking/core/boost';
import { saveCommentSettings } from '@cooking/core/comment';
import { importRecipes } from '@cooking/core/cookbook';
import { getFeed } from '@cooking/core/feed';
import { requestUpload } from '@cooking/core/media';
import { publishPost, startingDetails } from '@cooking/core/publishing';
import { redeemReceipt } from '@cooking/core/wallet';
import { mediaStore } from '../../src/media/configured-store';
import { handleModerate } from '../../src/moderation/moderate';
import { auth } from '../../src/shared/firebase';
import { callAs, callerOf } from './call';
import { makePicture, newArrival } from './cookbook';
import { makeComment } from './engagement';
import { makeMessage } from './inbox';
import { makeBattle } from './live';
import { db, makeBlock, makeUser, uniqueId } from './make';
import { giftTo, testReceipt } from './money';
import { makeNeighbours } from './neighbours';

async function upload(owner) {
  const path = `${owner.id}/${uniqueId()}.jpg`;
  await callAs(owner, requestUpload, { path, bytes: 3, forPost: true });
  await mediaStore().put(path, Uint8Array.of(0xff, 0xd8, 0xff));
  return path;
}

async function publishPhoto(author) {
  const path = await upload(author);
  await callAs(author, publishPost, {
    id: uniqueId(),
    type: 'photo',
    media: { mediaPaths: [path], thumbPath: path, durationSec: null, aspectRatio: 1 },
    decor: { overlay: null, texts: [] },
    details: { ...startingDetails(author.account), caption: author.word },
    remix: null,
  });
}

/** Orders a boost and pays for it. */
export async function buyBoost(buyer, post) {
  const id = uniqueId();
  await callAs(buyer, orderBoost, { id, postId: post.id, budgetMinor: 500, days: 1 });
  await callAs(buyer, redeemReceipt, { receipt: testReceipt(buyer, 'boost_5', id) });
  return id;
}

/** What one person's device writes for itself, in the course of dealing with another. */
function writeAsDevice({ id, word }, other) {
  const liveId = other.live.id;
  const documents = {
    [`presence/${id}`]: { hidden: true },
    [`notificationSettings/${id}`]: { seenAt: 1 },
    [`searchLists/${id}`]: { pantry: [word] },
    [`accounts/${id}/shopping/${uniqueId()}`]: { text: word, marks: {} },
    [`accounts/${id}/recipeEdits/${uniqueId()}`]: {
      appliedIds: [word],
      conflicts: [],
      open: false,
    },
    [`typing/${id}_${other.id}`]: { fromId: id, toId: other.id, token: uniqueId() },
    [`storyMarks/${id}_${other.id}`]: { viewerId: id, authorId: other.id, seenUpTo: 1 },
    [`liveGates/${liveId}_${id}_text`]: { liveId, userId: id, kind: 'text' },
    [`liveMutes/${liveId}_${id}`]: { liveId, userId: id },
    [`liveSignals/${liveId}_${id}_${other.id}`]: { liveId, fromId: id, toId: other.id },
  };
  return Promise.all(
    Object.entries(documents).map(([path, fields]) => db.doc(path).set({ v: 1, ...fields })),
  );
}

/** Someone who has used every feature, a friend of theirs, and a comment in which the friend names them. */
export async function makeLeaver() {
  const [[leaver, friend], stranger] = await Promise.all([makeNeighbours(2), makeUser()]);
  const { id, word } = leaver;
  const photo = async () => ({ photoPath: await makePicture(leaver) });
  await makeBattle(leaver.live, friend.live);
  await giftTo(leaver, { type: 'live', id: friend.live.id }, 'ice-cream');
  await makeComment(leaver, friend.post, word, { kind: 'made', ...(await photo()) });
  const [mention] = await Promise.all([
    makeComment(friend, friend.post, `Ask @${leaver.handle}`),
    auth.updateUser(id, { email: `${word}@example.com` }),
    publishPhoto(leaver),
    upload(leaver),
    buyBoost(leaver, leaver.post),
    callAs(leaver, redeemReceipt, { receipt: testReceipt(leaver, 'coins_100') }),
    callAs(leaver, importRecipes, { arrivals: [newArrival(word, await photo())] }),
    callAs(leaver, saveCommentSettings, { filteredWords: [word] }),
    callAs(leaver, getFeed, { feed: 'for-you', cursor: null }),
    makeMessage(leaver, friend, '', await photo()),
    makeBlock(leaver, stranger),
    makeBlock(stranger, leaver),
    db.collection('catalogues/earlier-format/chunks').add({ id, word }),
    writeAsDevice(leaver, friend),
    writeAsDevice(friend, leaver),
    handleModerate(
      { action: 'dismiss', target: `${friend.id}_post_${leaver.post.id}` },
      callerOf(stranger),
    ),
  ]);
  return { leaver, friend, stranger, mention };
}
