import { appliesTo } from '@cooking/core/comment';
import uniqBy from 'lodash/uniqBy';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { wishAction, type ShownComment, type Thread } from '@/entities/comment';
import { useSetBlocked } from '@/entities/relation';
import { useMyId } from '@/entities/session';
import { AppText, Button, ConfirmSheet } from '@/shared/components';
import { space } from '@/shared/design';
import { useText, type TextKey } from '@/shared/i18n';
import { DeleteSheet, hideWithUndo } from './actions';
import { ALL_SELECTED, isSelected, NONE_SELECTED, type Selection } from './use-selection';

type SelectionBarProps = {
  thread: Thread;
  comments: readonly ShownComment[];
  selection: Selection;
  /** Null ends the selection. */
  onChange: (selection: Selection | null) => void;
};

/** What "Select all" has not reached, if anything. */
function shortfallOf({ list, rows }: Thread): TextKey | null {
  if (list.hasNextPage)
    return list.isError || list.isPaused ? 'comment.onlyLoaded' : 'comment.loadingRest';
  return rows.some((row) => row.type === 'more' && row.count > 0) ? 'comment.notReplies' : null;
}

export function SelectionBar(props: SelectionBarProps): ReactElement {
  const { thread, comments, selection, onChange } = props;
  const t = useText();
  const myId = useMyId();
  const setBlocked = useSetBlocked();
  const [asking, setAsking] = useState<'delete' | 'block' | null>(null);
  const all = uniqBy(comments, 'id').filter(({ deleted }) => !deleted);
  const selected = all.filter(({ id }) => isSelected(selection, id));
  const authors = selected.flatMap(({ author }) => (author && author.id !== myId ? author : []));
  const people = uniqBy(authors, 'id');
  const toShow = selected.length > 0 && selected.every((comment) => appliesTo('show', comment));
  const end = (): void => onChange(null);
  const shortfall = selection.all ? shortfallOf(thread) : null;
  const disabled = selected.length === 0 || shortfall === 'comment.loadingRest';
  const button = { compact: true, disabled, style: styles.action };

  return (
    <>
      <View style={[styles.row, { paddingStart: space.lg }]}>
        <AppText variant="label" aria-live="polite" style={{ flex: 1 }}>
          {t('comment.selected', { number: selected.length })}
        </AppText>
        <Button
          compact
          look="plain"
          label={t(selection.all ? 'comment.selectNone' : 'comment.selectAll')}
          onPress={() => onChange(selection.all ? NONE_SELECTED : ALL_SELECTED)}
        />
        <Button compact look="plain" label={t('common.done')} onPress={end} />
      </View>
      {shortfall && (
        <AppText role="status" variant="small" color="secondary" style={styles.shortfall}>
          {t(shortfall)}
        </AppText>
      )}
      <View style={[styles.row, styles.actions]}>
        <Button
          {...button}
          look="outlined"
          label={t(toShow ? 'comment.do-show' : 'comment.do-hide')}
          onPress={() => {
            if (toShow) wishAction('show', selected);
            else hideWithUndo(selected);
            end();
          }}
        />
        <Button
          {...button}
          look="danger"
          label={t('common.delete')}
          onPress={() => setAsking('delete')}
        />
        <Button
          {...button}
          look="danger"
          disabled={disabled || people.length === 0}
          label={t('profile.block')}
          onPress={() => setAsking('block')}
        />
      </View>
      {asking === 'delete' && (
        <DeleteSheet comments={selected} onDeleted={end} onClose={() => setAsking(null)} />
      )}
      {asking === 'block' && (
        <ConfirmSheet
          title={t('comment.blockTitle', { count: people.length })}
          hint={t('profile.blockHint')}
          confirmLabel={t('profile.block')}
          onConfirm={() => {
            for (const person of people) setBlocked(person, true);
            end();
          }}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  shortfall: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  action: { flex: 1, paddingHorizontal: space.xs },
});
