import { useState, type ReactElement } from 'react';
import { AppText, Button, Sheet, type SheetProps } from '@/shared/components';
import { useText } from '@/shared/i18n';

/** A sheet that asks before it closes on unsaved typing. Its parent holds what was typed. */
export function TypingSheet({
  unsaved,
  ...sheet
}: SheetProps & { unsaved: boolean }): ReactElement {
  const t = useText();
  const [asking, setAsking] = useState(false);
  // A sheet that was dragged shut stays shut, so each of the two is mounted afresh.
  if (!asking) {
    return (
      <Sheet key="typing" {...sheet} onClose={unsaved ? () => setAsking(true) : sheet.onClose} />
    );
  }
  return (
    <Sheet key="asking" title={t('common.discardTitle')} onClose={() => setAsking(false)}>
      <AppText color="secondary">{t('common.discardHint')}</AppText>
      <Button look="outlined" label={t('common.cancel')} onPress={() => setAsking(false)} />
      <Button look="danger" label={t('common.discard')} onPress={sheet.onClose} />
    </Sheet>
  );
}
