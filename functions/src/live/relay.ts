import type { Ice } from '@cooking/core/live';
import { createHmac } from 'node:crypto';
import type { Caller } from '../shared/serve';

const CREDENTIAL_SECONDS = 12 * 3600;

type Relay = { urls: string[]; secret: string };

/**
 * With a relay, devices offer each other only its address. The password is the time-limited kind
 * that a TURN server checks against a shared secret, so the secret never leaves the server.
 */
export function throughRelay({ urls, secret }: Relay, { userId, now }: Caller): Ice {
  const username = `${Math.floor(now / 1000) + CREDENTIAL_SECONDS}:${userId}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return { iceTransportPolicy: 'relay', iceServers: [{ urls, username, credential }] };
}
