import { z } from 'zod';

/** How many viewers a host feeds directly. `npm run bench -- live` measures the room for it. */
export const SEATS = 6;

export const LIVE_PICTURE = { width: 640, height: 360, frameRate: 20 };
export const LIVE_BITS_PER_SECOND = 600_000;

export const STILL_EVERY_MS = 3000;

/** 0 for a viewer with a seat, 1 for the next to get one, and so on. */
export function placeInLine(viewersAhead: number): number {
  return Math.max(0, viewersAhead + 1 - SEATS);
}

/** How a device may reach another: WebRTC's own configuration. */
export const iceSchema = z.object({
  iceTransportPolicy: z.enum(['all', 'relay']),
  iceServers: z.array(
    z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
  ),
});
export type Ice = z.infer<typeof iceSchema>;

/** A host's offer or a viewer's answer. Each attempt to connect has a new `callId`. */
export const signalSchema = z.object({ callId: z.string(), sdp: z.string() });
export type Signal = z.infer<typeof signalSchema>;

export const stillSchema = z.object({ base64Jpeg: z.string() });
