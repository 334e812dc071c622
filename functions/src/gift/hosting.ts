import { accountSchema } from '@cooking/core/account';
import { Refusal } from '@cooking/core/contract';
import { hostingFault, type HostingFault } from '@cooking/core/gift';
import { profileSchema } from '@cooking/core/profile';
import { loadOne } from '../shared/documents';

/** Why someone may neither go live nor receive gifts, or null if they may. */
export async function loadHostingFault(userId: string, now: number): Promise<HostingFault | null> {
  const [profile, account] = await Promise.all([
    loadOne('profiles', profileSchema, userId),
    loadOne('accounts', accountSchema, userId),
  ]);
  if (!profile || !account) throw new Refusal('unavailable');
  return hostingFault({ ...profile, ...account }, now);
}
