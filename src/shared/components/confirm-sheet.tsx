import type { ReactElement } from 'react';
import { useText } from '../i18n';
import { AppText } from './app-text';
import { Button } from './button';
import { Sheet } from './sheet';

type ConfirmSheetProps = {
  title: string;
  hint: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  hint,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const t = useText();
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondary">{hint}</AppText>
      <Button look="outlined" label={t('common.cancel')} onPress={onClose} />
      <Button
        look="danger"
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
    </Sheet>
  );
}
