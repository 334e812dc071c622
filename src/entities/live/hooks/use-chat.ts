import { DOCUMENT_VERSION } from '@cooking/core/contract';
import { withLines, type ChatLine } from '@cooking/core/live';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { useProfile } from '@/entities/profile';
import { useBlockedSince } from '@/entities/relation';
import { useMyId } from '@/entities/session';
import { wish } from '@/modules/outbox';
import { formatHandle, translate } from '@/shared/i18n';
import { mutePath, sendLine, watchChat } from '../api/chat-api';
import { serverNow } from '../store/server-clock';
import { useWatched } from './use-watched';

/** An older reaction is history, and does not float. */
const FRESH_MS = 10_000;
const muteSchema = z.object({});

/** `lines` are the words and the gifts. */
export type Chat = { lines: ChatLine[]; reactions: ChatLine[] };

function withArrived({ lines, reactions }: Chat, arrived: ChatLine[], now: number): Chat {
  const isReaction = ({ kind }: ChatLine): boolean => kind === 'reaction';
  const said = arrived.filter((line) => !isReaction(line));
  const fresh = arrived.filter((line) => isReaction(line) && now - line.createdAt < FRESH_MS);
  return { lines: withLines(lines, said), reactions: withLines(reactions, fresh) };
}

export function useChat(liveId: string): Chat {
  const [chat, setChat] = useState<Chat>({ lines: [], reactions: [] });
  const blockedSince = useBlockedSince();
  useEffect(
    () => watchChat(liveId, (arrived) => setChat((had) => withArrived(had, arrived, serverNow()))),
    [liveId],
  );
  return { ...chat, lines: chat.lines.filter(({ authorId }) => !blockedSince(authorId, 0)) };
}

export type Say = (kind: 'text' | 'reaction', body: string) => Promise<void>;

/** Null until my handle, which each line carries, is known. */
export function useSay(liveId: string): Say | null {
  const authorId = useMyId();
  const handle = useProfile(authorId).data?.profile.handle;
  if (handle === undefined) return null;
  return (kind, body) => sendLine(liveId, { authorId, handle, kind, body });
}

/** Only the host and the person themself may ask. */
export function useIsMuted(liveId: string, userId: string): boolean {
  return Boolean(useWatched(mutePath(liveId, userId), muteSchema).value);
}

export function wishMuted(liveId: string, { authorId: userId, handle }: ChatLine): void {
  const path = mutePath(liveId, userId);
  void wish({
    key: path,
    value: true,
    what: translate('live.mutePerson', { handle: formatHandle(handle) }),
    steps: [{ type: 'set', path, data: { v: DOCUMENT_VERSION, liveId, userId } }],
  });
}
