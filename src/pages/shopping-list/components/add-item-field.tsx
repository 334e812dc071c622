import { typedItemSchema } from '@cooking/core/shopping';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BareInput, DiscardGuard, ErrorText, IconButton, useFieldBox } from '@/shared/components';
import { sizes, space, useColors } from '@/shared/design';
import { describeCode, useText } from '@/shared/i18n';

/** `onAdd` answers whether the item was taken. */
export function AddItemField({ onAdd }: { onAdd: (text: string) => boolean }): ReactElement {
  const t = useText();
  const colors = useColors();
  const [text, setText] = useState('');
  const typed = typedItemSchema.safeParse(text);
  const fault = text.trim() ? typed.error?.issues[0]?.message : undefined;
  const box = useFieldBox(fault);

  function add(): void {
    if (typed.success && onAdd(typed.data)) setText('');
  }

  return (
    <View style={{ gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.lg }}>
      <View style={{ flexDirection: 'row', alignItems: 'center', gap: space.sm }}>
        <BareInput
          aria-label={t('shopping.addItem')}
          placeholder={t('shopping.addItem')}
          value={text}
          returnKeyType="done"
          blurOnSubmit={false}
          style={[box, { flex: 1, minWidth: 0, minHeight: sizes.touch, paddingVertical: space.sm }]}
          onChangeText={setText}
          onSubmitEditing={add}
        />
        <IconButton
          icon="add"
          color="onAction"
          label={t('shopping.add')}
          disabled={!typed.success}
          style={{ backgroundColor: colors.action }}
          onPress={add}
        />
      </View>
      {fault && <ErrorText>{describeCode(t, fault)}</ErrorText>}
      <DiscardGuard unsaved={text.trim() !== ''} />
    </View>
  );
}
