import type { ReactElement } from 'react';
import { Callout } from '@/shared/components/callout';
import { useLanguage } from '@/shared/i18n';
import { IdentityNote as Original } from '@/widgets/identity-check/identity-note';
import { phrases } from './phrases';

export function IdentityNote(): ReactElement {
  return (
    <>
      <Callout icon="flask-outline" text={phrases.testIdentity[useLanguage()]} />
      <Original />
    </>
  );
}
