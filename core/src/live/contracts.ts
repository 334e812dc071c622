import { z } from 'zod';
import { callable, idSchema, sentTimeSchema } from '../contract';
import { chatLineSchema } from './chat';
import { liveCardSchema, liveDetailsSchema } from './live';
import { iceSchema } from './video';

const ofLive = z.object({ liveId: idSchema });

/** One opening of the screen. The latest to arrive takes over from a person's other devices. */
const visitSchema = ofLive.extend({ visitId: idSchema });
const beatSchema = visitSchema.extend({ arriving: z.boolean() });
export type Beat = z.infer<typeof beatSchema>;

/** Refuses, with the reason, if the caller could not go live now. */
export const checkMayGoLive = callable('checkMayGoLive', z.null(), z.literal(true));

export const startLive = callable(
  'startLive',
  liveDetailsSchema.extend({ id: idSchema }),
  z.null(),
);

export const hostLive = callable('hostLive', beatSchema, z.object({ ice: iceSchema }));

export const endLive = callable('endLive', ofLive, z.null());

export const attendLive = callable(
  'attendLive',
  beatSchema,
  z.object({ ice: iceSchema, place: z.int() }),
);

export const leaveLive = callable('leaveLive', visitSchema, z.null());

/** `now` is the server's time, by which countdowns run. */
export const getLive = callable(
  'getLive',
  ofLive,
  z.object({ card: liveCardSchema, now: z.number() }),
);

/** The lives that the caller may watch now: all of them, or one host's. */
export const listLives = callable(
  'listLives',
  z.object({ hostId: idSchema.nullable() }),
  z.object({ lives: z.array(liveCardSchema) }),
);

/** The chat for someone who may not listen to all of it, because of a block. */
export const listLiveChat = callable(
  'listLiveChat',
  ofLive.extend({ since: sentTimeSchema }),
  z.object({ lines: z.array(chatLineSchema), nextSince: z.number() }),
);
