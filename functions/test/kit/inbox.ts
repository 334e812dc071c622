import { sendMessage } from '@cooking/core/message';
import { handleSendMessage } from '../../src/message/send';
import { callerOf } from './call';
import { makeFollow, makeUser, uniqueId, type Someone } from './make';

export function makePeople(...names: string[]) {
  return Promise.all(names.map((displayName) => makeUser({ displayName })));
}

/** Makes people, of whom the first is friends with each of the others. */
export async function makeFriends(...names: string[]) {
  const people = await makePeople(...names);
  for (const other of people.slice(1)) {
    await makeFollow(people[0]!, other);
    await makeFollow(other, people[0]!);
  }
  return people;
}

/** Sends as the app does. Any field of `sendMessage` can be chosen. */
export function makeMessage(from: Someone, to: Someone, text: string, choices = {}) {
  const input = {
    id: uniqueId(),
    friendId: to.id,
    text,
    photoPath: null,
    subject: null,
    ...choices,
  };
  return handleSendMessage(sendMessage.input.parse(input), callerOf(from));
}
