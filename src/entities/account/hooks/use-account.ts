import type { Account, AccountSettings, Interest, NewAccount } from '@cooking/core/account';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useMyId } from '@/entities/session';
import { outdates, useEntries } from '@/modules/outbox';
import type { Loadable } from '@/shared/components';
import { keptOnDevice, queryClient } from '@/shared/query';
import {
  accountKeys,
  fetchAccount,
  SETTING_WISH,
  submitNewAccount,
  wishInterests,
  wishSettings,
} from '../api/account-api';
import type { AccountAnswer, SettingChanges } from '../api/account-api';

export type MyAccount = Loadable<Account | null> & {
  /** True once the server holds the interests, since the first feed is ranked by them. */
  onboarded: boolean;
};

/** My account with the settings that are still on their way. Null if I have not made one. */
export function useAccount(): MyAccount {
  const myId = useMyId();
  const {
    data: answer,
    error,
    refetch,
  } = useQuery({
    queryKey: accountKeys.mine,
    queryFn: () => fetchAccount(myId),
    ...keptOnDevice,
  });
  const wishes = useEntries<Partial<AccountSettings>>(
    (entry) => entry.key.startsWith(SETTING_WISH) && outdates(entry, answer?.fetchedAt ?? 0),
  );
  const stored = answer?.account;
  const data = useMemo(
    () => stored && wishes.reduce((account, { value }) => ({ ...account, ...value }), stored),
    [stored, wishes],
  );
  const onboarded =
    (stored?.interests.length ?? 0) > 0 ||
    wishes.some(({ value, outcome }) => value.interests && outcome.state === 'sent');
  return { data, error, refetch, onboarded };
}

export function useCreateAccount(): UseMutationResult<AccountAnswer, Error, NewAccount> {
  return useMutation({
    mutationFn: submitNewAccount,
    onSuccess: (answer) => queryClient.setQueryData(accountKeys.mine, answer),
  });
}

export function useChangeSettings(): (changes: SettingChanges) => void {
  const myId = useMyId();
  return (changes) => wishSettings(myId, changes);
}

export function useChangeInterests(): (interests: Interest[]) => void {
  const myId = useMyId();
  const before = useAccount().data?.interests ?? [];
  return (interests) => wishInterests(myId, before, interests);
}
