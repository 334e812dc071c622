import { deleteAccount, type DiamondChoice } from '@cooking/core/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { releaseSignIn, signOut } from '@/entities/session';
import { call } from '@/modules/firebase';
import { showToast } from '@/shared/components';
import { translate } from '@/shared/i18n';

async function deleteMyAccount(diamonds: DiamondChoice | null): Promise<void> {
  // Revoking needs the sign-in, which the deletion takes with it.
  if (!(await releaseSignIn())) return;
  await call(deleteAccount, { diamonds });
  await signOut();
  showToast(translate('settings.error-account-deleted'));
}

export function useDeleteAccount(): UseMutationResult<void, Error, DiamondChoice | null> {
  return useMutation({ mutationFn: deleteMyAccount });
}

export function useDownloadMyData(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => (await import('../api/my-data-api')).downloadMyData(),
  });
}
