import { isAdult } from '@cooking/core/account';
import { Refusal } from '@cooking/core/contract';
import { listNearby } from '@cooking/core/nearby';
import type { ListedPerson } from '@cooking/core/relation';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount, useChangeSettings } from '@/entities/account';
import { call } from '@/modules/firebase';
import { askForLocation, readCell } from '@/modules/location';
import { fetched, queryClient, useRefreshOnReturn, type Fetched } from '@/shared/query';

const NEARBY = ['nearby'];
const MY_CELL = [...NEARBY, 'cell'];

function noPosition(): never {
  throw new Refusal<string>('no-position');
}

async function askForCell(): Promise<string> {
  const cell = await askForLocation().then(readCell).catch(noPosition);
  if (cell === null) throw new Refusal<string>('location-denied');
  queryClient.setQueryData(MY_CELL, cell);
  return cell;
}

/** Null without the permission, for which it never asks. */
export function useMyCell(): UseQueryResult<string | null> {
  useRefreshOnReturn(NEARBY);
  return useQuery({
    queryKey: MY_CELL,
    queryFn: () => readCell().catch(noPosition),
    networkMode: 'always',
    staleTime: 0,
  });
}

export function useAskForLocation(): UseMutationResult<string, Error, void> {
  return useMutation({ mutationFn: askForCell });
}

export function useNearby(
  cell?: string | null,
): UseQueryResult<Fetched<{ people: ListedPerson[] }>> {
  return useQuery({
    queryKey: [...NEARBY, 'people', cell],
    queryFn: cell ? () => fetched(call(listNearby, { cell })) : skipToken,
  });
}

type Listing = {
  allowed: boolean;
  listed: boolean;
  error: unknown;
  setListed: (on: boolean) => void;
};

/** Whether I am shown to people near me. Opting out erases my cell. */
export function useNearbyListing(): Listing {
  const account = useAccount().data;
  const changeSettings = useChangeSettings();
  const [now] = useState(() => Date.now());
  const locating = useAskForLocation();
  return {
    allowed: !!account && isAdult(account.birthDate, now),
    listed: locating.isPending || !!account?.nearbyCell,
    error: locating.error,
    setListed(on) {
      if (on) {
        return locating.mutate(undefined, {
          onSuccess: (nearbyCell) => changeSettings({ nearbyCell }),
        });
      }
      locating.reset();
      changeSettings({ nearbyCell: null });
    },
  };
}
