import { z } from 'zod';
import { idSchema, timeSchema } from '../contract';
import { requiredText } from '../text';

export const CHAT_LIMIT = 200;
/** The rules enforce these two gaps. */
export const SLOW_MODE_MS = 2000;
export const REACTION_GAP_MS = 500;
/** How many lines one request gives. */
export const CHAT_PAGE = 50;
/** How many of the latest lines a viewer listens to. Each new line costs more the more there are. */
export const CHAT_WINDOW = 8;
const LINES_KEPT = 60;

export const chatTextSchema = requiredText(CHAT_LIMIT);

/** `liveLines/{id}`. The body is the words, the reaction's name or the gift's type. */
export const chatLineSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  handle: z.string(),
  kind: z.enum(['text', 'reaction', 'gift']),
  body: z.string(),
  createdAt: timeSchema,
});
export type ChatLine = z.infer<typeof chatLineSchema>;

/** The latest lines, oldest first and each once, however they arrived. */
export function withLines(kept: ChatLine[], arrived: ChatLine[]): ChatLine[] {
  if (arrived.length === 0) return kept;
  const byId = new Map([...arrived, ...kept].map((line) => [line.id, line]));
  return [...byId.values()]
    .sort((first, second) => first.createdAt - second.createdAt)
    .slice(-LINES_KEPT);
}
