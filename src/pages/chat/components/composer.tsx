import { messageTextSchema } from '@cooking/core/message';
import type { Person } from '@cooking/core/profile';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessageDraft } from '@/entities/message';
import { BareInput, ErrorText, IconButton, showToast } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { describeCode, describeError, useText } from '@/shared/i18n';
import { growsWithText } from '@/shared/platform/growing-input';
import { Picture } from '@/widgets/picture';

export function Composer({ friend }: { friend: Person }): ReactElement {
  const t = useText();
  const colors = useColors();
  const { text, photoPath, isBlank, photo, type, send } = useMessageDraft(friend);
  const fault = messageTextSchema.safeParse(text).error?.issues[0]?.message;
  const canSend = !fault && !isBlank;

  return (
    <View style={[styles.bar, { borderTopColor: colors.border }]}>
      {photoPath !== null && (
        <View style={{ flexDirection: 'row' }}>
          <Picture path={null} uri={photo.uri} style={styles.photo} />
          <IconButton
            icon="close-circle"
            color="secondary"
            label={t('message.removePhoto')}
            onPress={photo.remove}
          />
        </View>
      )}
      {fault !== undefined && <ErrorText>{describeCode(t, fault)}</ErrorText>}
      <View style={styles.line}>
        <IconButton
          icon="image-outline"
          color="accent"
          label={t('message.addPhoto')}
          disabled={photoPath !== null}
          onPress={() => photo.pick().catch((error) => showToast(describeError(t, error)))}
        />
        <BareInput
          multiline
          aria-label={t('message.message')}
          placeholder={t('message.message')}
          value={text}
          onChangeText={type}
          style={[styles.input, growsWithText, { backgroundColor: colors.chip }]}
        />
        <IconButton
          icon="arrow-up"
          label={t('message.send')}
          color={canSend ? 'onAction' : 'secondary'}
          disabled={!canSend}
          style={{ backgroundColor: canSend ? colors.action : colors.chip }}
          onPress={send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, padding: space.sm, borderTopWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  photo: { width: 72, height: 72, marginStart: space.sm, borderRadius: corners.field },
  input: {
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: 3 * sizes.touch,
    borderRadius: sizes.touch / 2,
    paddingHorizontal: space.lg,
    paddingVertical: 11,
    lineHeight: 22,
  },
});
