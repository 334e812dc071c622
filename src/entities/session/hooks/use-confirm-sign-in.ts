import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { confirmSignIn, myWayIn } from '../api/confirm-api';
import type { SignInAttempt } from '../api/sign-in-api';
import type { SignIn } from './use-sign-in';

export type SignInConfirmation = Omit<SignIn, 'startOver' | 'earlierEmail'> & {
  myWay: SignInAttempt;
};

/** Signs in again without leaving the session, before something that needs a recent sign-in. */
export function useConfirmSignIn(onConfirmed: () => void): SignInConfirmation {
  const [awaitedEmail, setAwaitedEmail] = useState<string | null>(null);
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: confirmSignIn,
    onSuccess(confirmed, attempt) {
      if (confirmed) onConfirmed();
      else if (attempt.way === 'send-link') setAwaitedEmail(attempt.email);
    },
  });
  const busyWith = isPending ? variables.way : null;
  return { myWay: myWayIn(), awaitedEmail, attempt: mutate, busyWith, error };
}
