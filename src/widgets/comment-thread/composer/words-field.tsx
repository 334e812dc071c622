import { caretAfter, COMMENT_LIMITS, faultInWords, mentionAt } from '@cooking/core/comment';
import { withMention, type Comment } from '@cooking/core/comment';
import { characterCount } from '@cooking/core/text';
import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useMentionSuggestions } from '@/entities/comment';
import { AppText, BareInput, ErrorText, IconButton, Tappable } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { describeCode, formatHandle, useText } from '@/shared/i18n';
import { growsWithText } from '@/shared/platform/growing-input';
import { Avatar } from '@/widgets/picture';
import { ChipStrip } from '../chip-strip';

const COUNTED_FROM = 0.8 * COMMENT_LIMITS.text;

type WordsFieldProps = {
  inputRef: RefObject<TextInput | null>;
  text: string;
  placeholder: string;
  autoFocus: boolean;
  /** With a photo, the words may be left out. */
  optional: boolean;
  /** Their authors are the first people suggested for a mention. */
  others: readonly Comment[];
  submit: { icon: 'arrow-up' | 'checkmark'; label: string; onPress: () => void };
  onChange: (text: string) => void;
  onFocus?: () => void;
  /** Shown above the field, except while people are being suggested. */
  children: ReactNode;
};

export function WordsField(props: WordsFieldProps): ReactElement {
  const { inputRef, text, optional, others, submit, onChange, children, ...input } = props;
  const t = useText();
  const colors = useColors();
  const [caret, setCaret] = useState<number | null>(null);
  const mention = caret === null ? null : mentionAt(text, caret);
  const present = mention ? others.flatMap(({ author }) => author ?? []) : [];
  const people = useMentionSuggestions(mention?.typed ?? null, present);
  const fault = faultInWords(text);
  const count = characterCount(text.trim());
  const canSubmit = fault === null && (optional || text.trim() !== '');

  function type(typed: string): void {
    setCaret(caretAfter(text, typed));
    onChange(typed);
  }

  function typeForThem(typed: string, caretAt: number | null): void {
    setCaret(caretAt);
    onChange(typed);
    inputRef.current?.focus();
  }

  return (
    <>
      {mention && people.length > 0 ? (
        <ChipStrip>
          {people.map((person) => (
            <Tappable
              key={person.id}
              label={t('comment.mentionPerson', { handle: formatHandle(person.handle) })}
              style={[styles.person, { backgroundColor: colors.chip }]}
              onPress={() => typeForThem(withMention(text, mention, person.handle), null)}
            >
              <Avatar person={person} size={32} />
              <View style={{ flexShrink: 1 }}>
                <AppText variant="label" numberOfLines={1}>
                  {person.displayName}
                </AppText>
                <AppText variant="caption" color="secondary" numberOfLines={1}>
                  {formatHandle(person.handle)}
                </AppText>
              </View>
            </Tappable>
          ))}
        </ChipStrip>
      ) : (
        children
      )}
      <View style={styles.row}>
        <View style={[styles.box, { backgroundColor: colors.chip }]}>
          <BareInput
            {...input}
            ref={inputRef}
            multiline
            aria-label={t('comment.comment')}
            value={text}
            onChangeText={type}
            style={[styles.input, growsWithText]}
          />
          <IconButton
            icon="at"
            size={20}
            color="secondary"
            label={t('comment.mention')}
            onPress={() => typeForThem(`${text.trimEnd()} @`.trimStart(), Infinity)}
          />
        </View>
        <IconButton
          {...submit}
          size={22}
          color={canSubmit ? 'onAction' : 'secondary'}
          disabled={!canSubmit}
          style={{ backgroundColor: canSubmit ? colors.action : colors.chip }}
        />
      </View>
      {(fault || count >= COUNTED_FROM) && (
        <View style={styles.remark}>
          <View style={{ flex: 1 }}>
            {fault && <ErrorText>{describeCode(t, fault)}</ErrorText>}
          </View>
          <AppText variant="small" color={fault ? 'error' : 'secondary'} direction="ltr">
            {`${count}/${COMMENT_LIMITS.text}`}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  box: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', borderRadius: sizes.touch / 2 },
  input: {
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: 112,
    paddingHorizontal: space.lg,
    paddingVertical: 11,
    lineHeight: 22,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  person: {
    maxWidth: 220,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.sm,
    paddingStart: 6,
    paddingEnd: space.lg,
    borderRadius: corners.pill,
  },
  remark: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
