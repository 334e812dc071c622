import { tooOldSchema } from '@cooking/core/contract';
import { onlineManager } from '@tanstack/react-query';
import { z } from 'zod';
import { create } from 'zustand';

const tooOldErrorSchema = z.object({ details: tooOldSchema });

/** Whether the server has said, since the app started, that it no longer serves this version. */
export const useIsTooOld = create<boolean>(() => false);

export function noteIfTooOld(error: unknown): void {
  if (tooOldErrorSchema.safeParse(error).success) useIsTooOld.setState(true);
}

/** What waits to be sent keeps waiting while this is false. */
export function maySend(): boolean {
  return onlineManager.isOnline() && !useIsTooOld.getState();
}
