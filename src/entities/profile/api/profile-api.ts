import { idSchema, Refusal } from '@cooking/core/contract';
import { profileSchema, type Profile, type ProfileEdit } from '@cooking/core/profile';
import type { Standing } from '@cooking/core/visibility';
import { fetchStanding } from '@/entities/relation';
import { readDocument } from '@/modules/firebase';
import { wish, type Step } from '@/modules/outbox';
import { translate } from '@/shared/i18n';

export const profileKeys = { one: (id: string): string[] => ['profile', id] };

export const PROFILE_WISH = 'profile/';

export type ProfileView = { profile: Profile; standing: Standing };

export async function fetchProfile(myId: string, id: string): Promise<ProfileView> {
  if (!idSchema.safeParse(id).success) throw new Refusal('unavailable');
  const [profile, standing] = await Promise.all([
    readDocument(`profiles/${id}`, profileSchema),
    fetchStanding(myId, id),
  ]);
  if (!profile) throw new Refusal('unavailable');
  return { profile, standing };
}

/** Each field is a wish of its own, so that a slow photo holds back no words. */
export function wishProfile(myId: string, changes: Partial<ProfileEdit>): void {
  for (const [name, value] of Object.entries(changes)) {
    const data = { [name]: value };
    const isPhoto = name === 'avatarPath';
    const uploads: Step[] = isPhoto && value ? [{ type: 'upload', path: value }] : [];
    void wish({
      key: PROFILE_WISH + name,
      value: data,
      what: translate('profile.edit'),
      text: isPhoto ? undefined : (value ?? undefined),
      steps: [...uploads, { type: 'update', path: `profiles/${myId}`, data }],
      refresh: [profileKeys.one(myId)],
    });
  }
}
