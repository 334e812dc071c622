import { noteSchema, rewritingNote, wholeNote } from '@cooking/core/cookbook';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStorageFault } from '@/modules/device-store';
import { useEntries } from '@/modules/outbox';
import {
  AppText,
  Button,
  ErrorText,
  MenuRow,
  Paragraphs,
  showToast,
  TextField,
} from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { describeCode, useText } from '@/shared/i18n';
import { TypingSheet } from '@/widgets/typing-sheet';
import type { MineProps } from './use-mine';

const FIELD_HEIGHT = 160;

function NoteSheet({ entry, onEdit, onClose }: MineProps & { onClose: () => void }): ReactElement {
  const t = useText();
  // A version that arrives from another device while I type is not one that I replace.
  const [opened] = useState(entry);
  const [text, setText] = useState(wholeNote(opened));
  const unsaved = text.trim() !== wholeNote(opened);
  const { data: note, error } = noteSchema.safeParse(text);

  function save(): void {
    if (note === undefined) return;
    onClose();
    if (!unsaved) return;
    onEdit(rewritingNote(opened.notes, note));
    if (note !== '') return;
    const restore = (): void => onEdit({ add: { notes: opened.notes } });
    showToast(t('cookbook.noteDeleted'), { label: t('common.undo'), onPress: restore });
  }

  return (
    <TypingSheet title={t('cookbook.mine')} unsaved={unsaved} onClose={onClose}>
      <TextField
        multiline
        autoFocus
        label={t('cookbook.note')}
        hint={t('cookbook.noteHint')}
        placeholder={t('cookbook.notePlaceholder')}
        error={error && describeCode(t, error.issues[0]?.message ?? '')}
        value={text}
        style={{ height: FIELD_HEIGHT }}
        onChangeText={setText}
      />
      <Button label={t('common.save')} disabled={note === undefined} onPress={save} />
    </TypingSheet>
  );
}

export function Note(props: MineProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const [editing, setEditing] = useState(false);
  const { notes } = props.entry;
  const { fault } = useStorageFault();
  const unsent = useEntries(
    ({ outcome, text = '' }) => outcome.state === 'waiting' && notes.includes(text),
  );
  return (
    <View style={{ gap: space.sm }}>
      {notes.length > 1 && (
        <AppText variant="small" color="secondary">
          {t('cookbook.versions')}
        </AppText>
      )}
      {notes.map((note) => (
        <View
          key={note}
          style={{ padding: space.md, borderRadius: corners.field, backgroundColor: colors.tint }}
        >
          <Paragraphs selectable text={note} />
        </View>
      ))}
      {fault && unsent.length > 0 && <ErrorText>{t('common.storageFailed')}</ErrorText>}
      <MenuRow
        icon="create-outline"
        label={t(notes.length > 0 ? 'cookbook.editNote' : 'cookbook.addNote')}
        onPress={() => setEditing(true)}
      />
      {editing && <NoteSheet {...props} onClose={() => setEditing(false)} />}
    </View>
  );
}
