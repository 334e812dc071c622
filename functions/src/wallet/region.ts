import { regionOf, regionSchema, type Region } from '@cooking/core/wallet';
import { GrpcStatus } from 'firebase-admin/firestore';
import { failedWith, loadOne, versioned } from '../shared/documents';
import { db } from '../shared/firebase';

/** The account's region. `country` decides it only if it has none yet. */
export async function fixRegion(userId: string, country: string | null = null): Promise<Region> {
  const fixed = await loadOne('regions', regionSchema, userId);
  if (fixed) return fixed;
  const region = regionOf(country);
  try {
    await db.doc(`regions/${userId}`).create(versioned(region));
    return region;
  } catch (error) {
    if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    return fixRegion(userId, country);
  }
}
