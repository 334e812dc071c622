import { withPastedRecipe } from '@cooking/core/recipe-edit';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Button, DiscardGuard, Sheet, TextField } from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';
import type { Form } from './types';

export function PasteButton({ form }: { form: Form }): ReactElement {
  const t = useText();
  const [open, setOpen] = useState(false);
  // Kept here, so that closing the sheet by accident loses nothing.
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<unknown>(null);

  function fillIn(): void {
    try {
      form.reset(withPastedRecipe(form.getValues(), text, randomUUID));
      setText('');
      setFailure(null);
      setOpen(false);
    } catch (error) {
      setFailure(error);
    }
  }

  return (
    <>
      <Button
        compact
        look="tinted"
        icon="clipboard-outline"
        label={t('recipe.paste')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('recipe.paste')} onClose={() => setOpen(false)}>
          <TextField
            multiline
            label={t('recipe.pasteLabel')}
            hint={t('recipe.pasteHint')}
            error={failure ? describeError(t, failure) : undefined}
            value={text}
            style={{ height: 180 }}
            onChangeText={setText}
          />
          <Button label={t('recipe.fillIn')} disabled={text.trim() === ''} onPress={fillIn} />
        </Sheet>
      )}
      <DiscardGuard unsaved={text.trim() !== ''} />
    </>
  );
}
