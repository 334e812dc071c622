import { REACTIONS, spellingsOf } from '@cooking/core/reaction';
import { VISIBILITIES } from '@cooking/core/visibility';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { beforeEach, describe, it } from 'vitest';
import { arrange, clientOf, expectAllowed, expectDenied, uniqueId } from './clients';

let myId, chefId, anaId, postId, commentId, me, post, comment;

beforeEach(async () => {
  [myId, chefId, anaId, postId, commentId] = Array.from({ length: 5 }, uniqueId);
  me = clientOf(myId);
  post = { authorId: chefId, status: 'published', expiresAt: null, visibility: 'everyone' };
  comment = { postId, authorId: anaId, state: 'shown', deleted: false };
  await arrange({
    [`profiles/${myId}`]: { v: 1 },
    [`posts/${postId}`]: post,
    [`comments/${commentId}`]: comment,
  });
});

function choose(name, changes = {}, client = me, id?: string) {
  const emoji = name === 'reactions' ? { emoji: '😋' } : {};
  const fields = { v: 1, userId: myId, postId, commentId: null, ...emoji, ...changes };
  const ownId = [fields.userId, fields.postId, fields.commentId].filter(Boolean).join('_');
  return setDoc(doc(client, name, id ?? ownId), { createdAt: serverTimestamp(), ...fields });
}

describe.each(['likes', 'reactions'])('%s', (name) => {
  it('can be set, read and removed twice over', async () => {
    const id = `${myId}_${postId}`;
    await expectAllowed(choose(name));
    await expectAllowed(choose(name));
    await expectAllowed(choose(name, { commentId }));
    await expectAllowed(getDoc(doc(me, name, id)));
    await expectAllowed(deleteDoc(doc(me, name, id)));
    await expectAllowed(deleteDoc(doc(me, name, id)));
  });

  it('hold exactly their fields, under the one id that they give, and need an account', async () => {
    for (const changes of [{ v: 2 }, { weight: 9 }, { emoji: '💩' }, { createdAt: new Date(0) }]) {
      await expectDenied(choose(name, changes));
    }
    await expectDenied(choose(name, {}, me, `${myId}_${postId}_again`));
    await expectDenied(choose(name, { userId: anaId }, clientOf(anaId)));
  });

  it('need a post that I may see', async () => {
    await expectDenied(choose(name, { postId: uniqueId() }));
    await arrange({ [`posts/${postId}`]: { ...post, visibility: 'friends' } });
    await expectDenied(choose(name, { commentId }));
    await arrange({ [`follows/${chefId}_${myId}`]: {} });
    await expectDenied(choose(name, { commentId }));
    await arrange({ [`follows/${myId}_${chefId}`]: {} });
    // It takes all ten look-ups: a stranger's comment, under a post for friends.
    await expectAllowed(choose(name, { commentId }));
    await arrange({ [`blocks/${chefId}_${myId}`]: {} });
    await expectDenied(choose(name));
    await expectDenied(choose(name, { commentId }));
  });

  describe.each(VISIBILITIES)('on a comment under a post for %s', (visibility) => {
    it.each([
      ['its author is suspended', () => ({ [`lockouts/${anaId}`]: { cause: 'suspended' } })],
      ['the cook is suspended', () => ({ [`lockouts/${chefId}`]: { cause: 'suspended' } })],
      ['the post is removed', () => ({ [`posts/${postId}`]: { ...post, status: 'removed' } })],
    ])('can only be taken back once %s', async (_, change) => {
      post = { ...post, visibility };
      await arrange({
        [`posts/${postId}`]: post,
        [`follows/${myId}_${chefId}`]: {},
        [`follows/${chefId}_${myId}`]: {},
      });
      await expectAllowed(choose(name, { commentId }));
      await arrange(change());
      await expectDenied(choose(name, { commentId }));
      await expectAllowed(deleteDoc(doc(me, name, `${myId}_${postId}_${commentId}`)));
    });
  });

  it('need a comment of that post that everyone can read, and no block with its author', async () => {
    for (const changes of [{ state: 'hidden' }, { deleted: true }, { postId: uniqueId() }]) {
      await arrange({ [`comments/${commentId}`]: { ...comment, ...changes } });
      await expectDenied(choose(name, { commentId }));
    }
    await arrange({ [`comments/${commentId}`]: comment, [`blocks/${anaId}_${myId}`]: {} });
    await expectDenied(choose(name, { commentId }));
  });
});

it("allows every spelling of core's reactions", async () => {
  for (const emoji of REACTIONS.flatMap(spellingsOf)) {
    await expectAllowed(choose('reactions', { emoji }));
  }
});
