import type { Person } from '@cooking/core/profile';
import type { ReportTarget } from '@cooking/core/report';
import { useState, type ReactElement, type ReactNode } from 'react';
import { MenuRow, Sheet } from '@/shared/components';
import { formatHandle, useText } from '@/shared/i18n';
import { BlockSheet } from '@/widgets/person';
import { ReportRow, ReportSheet } from '@/widgets/report';

type PersonMenuProps = {
  person: Person;
  report: ReportTarget;
  onClose: () => void;
  children: ReactNode;
};

/** What can be done about a host, or about someone in the chat. */
export function PersonMenu({ person, report, onClose, children }: PersonMenuProps): ReactElement {
  const t = useText();
  const [step, setStep] = useState<'block' | 'report' | null>(null);
  if (step === 'block') return <BlockSheet person={person} onClose={onClose} />;
  if (step === 'report') return <ReportSheet {...report} onClose={onClose} />;
  return (
    <Sheet title={formatHandle(person.handle)} onClose={onClose}>
      {children}
      <MenuRow icon="ban-outline" label={t('profile.block')} onPress={() => setStep('block')} />
      <ReportRow onPress={() => setStep('report')} />
    </Sheet>
  );
}
