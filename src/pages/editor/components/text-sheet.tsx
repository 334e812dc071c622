import { postTextSchema, TEXT_PLACES, type PostText } from '@cooking/core/post';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button, ChoiceChips, FormField } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { TypingSheet } from '@/widgets/typing-sheet';
import { SpanSliders } from './span-sliders';

type TextSheetProps = {
  before: PostText;
  lengthSec: number;
  onSave: (text: PostText) => void;
  onRemove?: () => void;
  onClose: () => void;
};

export function TextSheet({
  before,
  lengthSec,
  onSave,
  onRemove,
  onClose,
}: TextSheetProps): ReactElement {
  const t = useText();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(postTextSchema),
    defaultValues: before,
  });
  const place = useController({ control, name: 'place' }).field;
  const span = useController({ control, name: 'span' }).field;
  const save = handleSubmit((text) => onSave(text));
  return (
    <TypingSheet
      title={t(before.span ? 'create.timedCaption' : 'create.tool-text')}
      unsaved={formState.isDirty}
      onClose={onClose}
    >
      <FormField control={control} name="text" label={t('create.words')} />
      <ChoiceChips
        label={t('create.position')}
        choices={TEXT_PLACES}
        nameOf={(choice) => t(`create.place-${choice}`)}
        value={place.value}
        onChange={place.onChange}
      />
      {span.value && (
        <SpanSliders span={span.value} lengthSec={lengthSec} onChange={span.onChange} />
      )}
      <Button label={t('common.done')} onPress={() => save()} />
      {onRemove && <Button look="danger" label={t('common.remove')} onPress={onRemove} />}
    </TypingSheet>
  );
}
