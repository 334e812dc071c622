import { createHash } from 'node:crypto';
import { UPLOAD_SECONDS, type Upload } from '../../functions/src/media/store';

// A ticket makes the folder as strict as a bucket's signed address. It holds no secret: whoever
// reaches the emulators can sign in as anyone.

export const TICKET_HEADER = 'x-upload-ticket';

function ticketUntil({ path, bytes }: Upload, expiresAt: number): string {
  return `${expiresAt}-${createHash('sha256').update(`${path} ${bytes} ${expiresAt}`).digest('hex')}`;
}

export function issueTicket(upload: Upload, now: number): string {
  return ticketUntil(upload, now + UPLOAD_SECONDS * 1000);
}

export function ticketAllows(ticket: unknown, upload: Upload, now: number): boolean {
  const expiresAt = Number.parseInt(String(ticket), 10);
  return expiresAt > now && ticket === ticketUntil(upload, expiresAt);
}
