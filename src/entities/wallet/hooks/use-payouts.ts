import { verifyIdentity, withdrawDiamonds } from '@cooking/core/wallet';
import type { IdentityDetails, PayoutStatus } from '@cooking/core/wallet';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { call } from '@/modules/firebase';
import { queryClient } from '@/shared/query';
import { withRequestId } from '../api/request-id';
import { walletKeys } from '../api/wallet-api';

/** It succeeds only once the wallet on this device has the new payee. */
export function useVerifyIdentity(): UseMutationResult<null, Error, IdentityDetails> {
  return useMutation({
    mutationFn: (details) => call(verifyIdentity, details),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: walletKeys.balances }),
  });
}

export function useWithdraw(): UseMutationResult<PayoutStatus, Error, number> {
  return useMutation({
    mutationFn: (diamonds) =>
      withRequestId(`withdrawal/${diamonds}`, (id) => call(withdrawDiamonds, { id, diamonds })),
  });
}
