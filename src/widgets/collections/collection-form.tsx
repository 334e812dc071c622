import {
  COLLECTION_AUDIENCES,
  collectionNameSchema,
  collectionSchema,
} from '@cooking/core/cookbook';
import type { Collection } from '@cooking/core/cookbook';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useCollections, useCookbookActions } from '@/entities/cookbook';
import { AppText, Button, ChoiceChips, FormField } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { TypingSheet } from '@/widgets/typing-sheet';

type CollectionFormProps = {
  /** Absent for a new collection. */
  collection?: Collection;
  onCreated?: (collection: Collection) => void;
  onClose: () => void;
  children?: ReactNode;
};

export function CollectionFormSheet({
  collection,
  onCreated,
  onClose,
  children,
}: CollectionFormProps): ReactElement {
  const t = useText();
  const { change, createCollection } = useCookbookActions();
  const others = useCollections().filter(({ id }) => id !== collection?.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      collectionSchema
        .pick({ visibility: true })
        .extend({ name: collectionNameSchema(others, collection?.name) }),
    ),
    defaultValues: {
      name: collection?.name ?? '',
      visibility: collection?.visibility ?? 'private',
    },
  });
  const { dirtyFields, isDirty } = formState;
  const { value: audience, onChange } = useController({ control, name: 'visibility' }).field;

  const submit = handleSubmit(({ name, visibility }) => {
    onClose();
    if (collection) {
      const edited = {
        ...(dirtyFields.name && { name }),
        ...(dirtyFields.visibility && { visibility }),
      };
      change({ edits: [{ id: collection.id, ...edited }] });
    } else {
      const created = createCollection({ name, visibility });
      onCreated?.(created);
    }
  });

  return (
    <TypingSheet
      title={t(collection ? 'cookbook.editCollection' : 'cookbook.newCollection')}
      unsaved={isDirty}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('cookbook.name')}
        autoFocus={!collection}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <ChoiceChips
        label={t('cookbook.audience')}
        choices={COLLECTION_AUDIENCES}
        nameOf={(choice) => t(`cookbook.audience-${choice}`)}
        value={audience}
        onChange={onChange}
      />
      {audience !== 'private' && (
        <AppText variant="small" color="secondary">
          {t('cookbook.audienceHint')}
        </AppText>
      )}
      <Button label={t(collection ? 'common.save' : 'cookbook.create')} onPress={() => submit()} />
      {children}
    </TypingSheet>
  );
}
