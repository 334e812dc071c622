import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { showToast } from '@/shared/components';
import { translate } from '@/shared/i18n';
import { queryClient } from '@/shared/query';
import {
  attemptSignIn,
  forgetAwaitedEmail,
  readAwaitedEmail,
  type SignInAttempt,
} from '../api/sign-in-api';

const queryKey = ['session', 'awaited-email'];

export type SignIn = {
  /** Where a link was sent and not yet used. Undefined until that is known. */
  awaitedEmail: string | null | undefined;
  attempt: (attempt: SignInAttempt) => void;
  busyWith: SignInAttempt['way'] | null;
  error: unknown;
  startOver: () => void;
  /** The address from before starting over, which may need only one letter changed. */
  earlierEmail: string;
};

export function useSignIn(): SignIn {
  const awaited = useQuery({ queryKey, queryFn: readAwaitedEmail, networkMode: 'always' });
  const [earlierEmail, setEarlierEmail] = useState('');
  const reread = (): Promise<void> => queryClient.invalidateQueries({ queryKey });
  const mutation = useMutation({
    mutationFn: attemptSignIn,
    async onSuccess(_nothing, { way }) {
      if (way !== 'send-link') return;
      if (awaited.data) showToast(translate('account.sentAgain'));
      await reread();
    },
  });
  return {
    awaitedEmail: awaited.isError ? null : awaited.data,
    attempt: mutation.mutate,
    busyWith: mutation.isPending ? mutation.variables.way : null,
    error: mutation.error,
    earlierEmail,
    startOver: () => {
      setEarlierEmail(awaited.data ?? '');
      mutation.reset();
      void forgetAwaitedEmail().then(reread);
    },
  };
}
