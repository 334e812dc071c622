import { SEARCH_LIMITS } from '@cooking/core/search';
import { fitsLength } from '@cooking/core/text';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BareInput, ErrorText, Icon, IconButton } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { describeCode, useText } from '@/shared/i18n';

type SearchBoxProps = {
  label: string;
  placeholder: string;
  text: string;
  onType: (text: string) => void;
  onSubmit?: () => void;
};

const Trimmings = memo(function Trimmings({
  clearable,
  onType,
}: Pick<SearchBoxProps, 'onType'> & { clearable: boolean }): ReactElement {
  const t = useText();
  return (
    <>
      <View style={styles.icon}>
        <Icon name="search-outline" size={20} color="secondary" />
      </View>
      {clearable && (
        <IconButton
          icon="close-circle"
          size={20}
          color="secondary"
          label={t('search.clearText')}
          style={styles.clear}
          onPress={() => onType('')}
        />
      )}
    </>
  );
});

/** Says so when the text is too long to search for, and never cuts it. */
export function SearchBox({
  label,
  placeholder,
  text,
  onType,
  onSubmit,
}: SearchBoxProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const fits = fitsLength(text.trim(), SEARCH_LIMITS.text);
  return (
    <View style={styles.box}>
      <View style={styles.line}>
        <BareInput
          role="searchbox"
          aria-label={label}
          placeholder={placeholder}
          value={text}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={[
            styles.input,
            { borderColor: fits ? colors.border : colors.error, backgroundColor: colors.raised },
          ]}
          onChangeText={onType}
          onSubmitEditing={onSubmit}
        />
        <Trimmings clearable={text !== ''} onType={onType} />
      </View>
      {!fits && <ErrorText>{describeCode(t, `too-long:${SEARCH_LIMITS.text}`)}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: space.xs },
  line: { justifyContent: 'center' },
  input: {
    minHeight: sizes.touch + space.xs,
    paddingHorizontal: sizes.touch,
    borderRadius: corners.pill,
    borderWidth: 1,
  },
  icon: { position: 'absolute', start: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', end: 0 },
});
