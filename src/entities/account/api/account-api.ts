import { accountSchema, createAccount } from '@cooking/core/account';
import type { Account, AccountSettings, Interest, NewAccount } from '@cooking/core/account';
import { randomUUID } from 'expo-crypto';
import difference from 'lodash/difference';
import { reportFault } from '@/modules/crash-reports';
import { call, readDocument, watchDocument } from '@/modules/firebase';
import { wish } from '@/modules/outbox';
import { translate } from '@/shared/i18n';
import { fetched, queryClient, type Fetched } from '@/shared/query';

export const accountKeys = { mine: ['account'] };

export const SETTING_WISH = 'setting/';

/** `account` is null for someone who has signed in but not yet made one. */
export type AccountAnswer = Fetched<{ account: Account | null }>;

export function fetchAccount(uid: string): Promise<AccountAnswer> {
  return fetched(readDocument(`accounts/${uid}`, accountSchema).then((account) => ({ account })));
}

/** Takes up what another device or the server changes, until the returned function is called. */
export function watchAccount(uid: string): () => void {
  function keep(account: Account | null): void {
    queryClient.setQueryData<AccountAnswer>(accountKeys.mine, { account, fetchedAt: Date.now() });
  }
  return watchDocument(`accounts/${uid}`, accountSchema, keep, reportFault);
}

export function submitNewAccount(details: NewAccount): Promise<AccountAnswer> {
  return fetched(call(createAccount, details).then((account) => ({ account })));
}

export type SettingChanges = Partial<Omit<AccountSettings, 'interests'>>;

/** Each setting is a wish of its own, so that two devices changing different ones both win. */
export function wishSettings(uid: string, changes: SettingChanges): void {
  for (const [name, setting] of Object.entries(changes)) {
    const data = { [name]: setting };
    void wish({
      key: SETTING_WISH + name,
      value: data,
      what: translate('settings.title'),
      steps: [{ type: 'update', path: `accounts/${uid}`, data }],
      refresh: [accountKeys.mine],
    });
  }
}

/** Interests are added and dropped one by one, which leaves any that this app does not know. */
export function wishInterests(uid: string, before: Interest[], interests: Interest[]): void {
  const lane = `${SETTING_WISH}interests`;
  const [added, dropped] = [difference(interests, before), difference(before, interests)];
  const write = { type: 'update', path: `accounts/${uid}`, data: {} } as const;
  void wish({
    key: `${lane}/${randomUUID()}`,
    lane,
    value: { interests },
    what: translate('settings.title'),
    // Adding first never leaves fewer than the rules demand.
    steps: [
      ...(added.length > 0 ? [{ ...write, add: { interests: added } }] : []),
      ...(dropped.length > 0 ? [{ ...write, drop: { interests: dropped } }] : []),
    ],
    refresh: [accountKeys.mine],
  });
}
