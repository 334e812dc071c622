import { DOCUMENT_VERSION, isRefusal, pairId, Refusal } from '@cooking/core/contract';
import { CHAT_PAGE, CHAT_WINDOW, chatLineSchema, listLiveChat } from '@cooking/core/live';
import type { ChatLine, LiveRefusalCode } from '@cooking/core/live';
import { randomUUID } from 'expo-crypto';
import {
  collection,
  doc,
  endAt,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  where,
  writeBatch,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import { asRefusal, call, firestore, parseRows, readSnapshots } from '@/modules/firebase';

const ASK_EVERY_MS = 1000;

type OnLines = (lines: ChatLine[]) => void;

function askForChat(liveId: string, onLines: OnLines): () => void {
  let isStopped = false;
  async function ask(since: number): Promise<void> {
    if (isStopped) return;
    const answer = await call(listLiveChat, { liveId, since }).catch(() => null);
    if (answer && !isStopped) onLines(answer.lines);
    setTimeout(() => void ask(answer?.nextSince ?? since), ASK_EVERY_MS);
  }
  void ask(0);
  return () => {
    isStopped = true;
  };
}

function latestLines(liveId: string, most: number): Query {
  const lines = collection(firestore, 'liveLines');
  return query(lines, where('liveId', '==', liveId), orderBy('createdAt', 'desc'), limit(most));
}

async function readLinesSince(liveId: string, time: number): Promise<ChatLine[]> {
  const since = query(latestLines(liveId, CHAT_PAGE), endAt(new Date(time)));
  return parseRows(await readSnapshots(since), chatLineSchema);
}

/** Listens to a live's chat. If a block forbids that, it asks the server for the lines I may see. */
export function watchChat(liveId: string, onLines: OnLines): () => void {
  let heardUpTo = Infinity;
  function hear({ docs }: QuerySnapshot): void {
    const stamped = docs.filter((line) => line.get('createdAt') !== null);
    const lines = parseRows(stamped, chatLineSchema);
    // After a burst or a break in the connection, more may have been said than the window holds.
    if (docs.length === CHAT_WINDOW && lines.every(({ createdAt }) => createdAt > heardUpTo)) {
      readLinesSince(liveId, heardUpTo).then(onLines, () => undefined);
    }
    heardUpTo = lines[0]?.createdAt ?? 0;
    onLines(lines);
  }
  let stop = onSnapshot(latestLines(liveId, CHAT_WINDOW), hear, () => {
    stop = askForChat(liveId, onLines);
  });
  return () => stop();
}

/** Not through the outbox: a line that arrives minutes late answers nothing. */
export async function sendLine(
  liveId: string,
  line: Omit<ChatLine, 'id' | 'createdAt'>,
): Promise<void> {
  const { authorId: userId, kind } = line;
  const lineId = randomUUID();
  const common = { v: DOCUMENT_VERSION, liveId };
  const gate = doc(firestore, 'liveGates', [liveId, userId, kind].join('_'));
  try {
    await writeBatch(firestore)
      .set(doc(firestore, 'liveLines', lineId), {
        ...common,
        ...line,
        createdAt: serverTimestamp(),
      })
      .set(gate, { ...common, userId, kind, lineId, at: serverTimestamp() })
      .commit();
  } catch (error) {
    // The rules give no reason, but each of the others has already shut the chat box.
    throw isRefusal(asRefusal(error)) ? new Refusal<LiveRefusalCode>('slow-mode') : error;
  }
}

export function mutePath(liveId: string, userId: string): string {
  return `liveMutes/${pairId(liveId, userId)}`;
}
