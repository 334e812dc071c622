import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { z } from 'zod';
import { Button, ErrorText } from '@/shared/components';
import { describeError, useLanguage, useText } from '@/shared/i18n';
import { SignInLinkField as Original } from '@/widgets/sign-in-link';
import { config, emulators } from './config';
import { phrases } from './phrases';

const mailboxSchema = z.object({
  oobCodes: z.array(z.object({ email: z.string(), oobLink: z.string() })),
});

/** The Auth emulator sends no mail, and lists the links instead. */
async function lastLinkFor(email: string): Promise<string> {
  const response = await fetch(
    `http://${emulators.host}:${emulators.auth}/emulator/v1/projects/${config.firebaseProjectId}/oobCodes`,
  );
  const { oobCodes } = mailboxSchema.parse(await response.json());
  return oobCodes.filter((mail) => mail.email === email).at(-1)?.oobLink ?? '';
}

export function SignInLinkField({ signIn, email }: ComponentProps<typeof Original>): ReactElement {
  const t = useText();
  const language = useLanguage();
  const mailbox = useMutation({
    mutationFn: lastLinkFor,
    onSuccess: (link) => signIn.attempt({ way: 'link', email, link }),
  });
  return (
    <>
      <Original signIn={signIn} email={email} />
      <Button
        look="tinted"
        icon="mail-open-outline"
        label={phrases.openLocalLink[language]}
        busy={mailbox.isPending}
        disabled={signIn.busyWith !== null}
        onPress={() => mailbox.mutate(email)}
      />
      {mailbox.error && <ErrorText>{describeError(t, mailbox.error)}</ErrorText>}
    </>
  );
}
