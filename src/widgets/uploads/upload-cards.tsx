import type { PostDraft, Sending } from '@cooking/core/publishing';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { changeDraft, queueDraft, useDrafts, useUploadedShare } from '@/entities/publishing';
import { AppText, Button, IconButton } from '@/shared/components';
import { ProgressBar } from '@/shared/components/progress-bar';
import { corners, sizes, space, useColors } from '@/shared/design';
import { describeCode, useText } from '@/shared/i18n';
import { useOnline } from '@/shared/query';
import { DraftCover } from './draft-cover';
import { openDraft } from './open-draft';

type UploadCardsProps = { most?: number; style?: StyleProp<ViewStyle> };

/** A card for each post that is on its way, oldest first. A failure stays until it is dismissed. */
export function UploadCards({ most, style }: UploadCardsProps): ReactElement | null {
  const cards = (useDrafts().data ?? []).flatMap((draft) =>
    draft.sending ? <UploadCard key={draft.id} draft={draft} sending={draft.sending} /> : [],
  );
  if (cards.length === 0) return null;
  return <View style={[{ gap: space.sm }, style]}>{cards.reverse().slice(0, most)}</View>;
}

function UploadCard({ draft, sending }: { draft: PostDraft; sending: Sending }): ReactElement {
  const t = useText();
  const colors = useColors();
  const online = useOnline();
  const share = useUploadedShare(draft.id);
  const { state } = sending;
  const title = t(state === 'queued' && !online ? 'create.waiting' : `create.${state}`);
  return (
    <View style={[styles.card, { backgroundColor: colors.raised, borderColor: colors.border }]}>
      <DraftCover draft={draft} width={sizes.touch} />
      <View style={styles.words}>
        <AppText variant="label" aria-live="polite" color={state === 'queued' ? 'text' : 'error'}>
          {title}
        </AppText>
        {state === 'queued' && (
          <ProgressBar label={title} done={Math.round(100 * share)} total={100} />
        )}
        {state === 'given-up' && sending.code !== null && (
          <AppText variant="small">{describeCode(t, sending.code, sending.values)}</AppText>
        )}
        {state !== 'queued' && (
          <Button
            compact
            look="tinted"
            label={t(state === 'failed' ? 'common.retry' : 'create.openDraft')}
            style={{ alignSelf: 'flex-start' }}
            onPress={() => (state === 'failed' ? queueDraft(draft.id) : openDraft(draft))}
          />
        )}
      </View>
      <IconButton
        icon="close"
        color="secondary"
        label={t('create.keepAsDraft')}
        onPress={() => changeDraft(draft.id, { sending: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingEnd: 0,
    borderWidth: 1,
    borderRadius: corners.card,
  },
  words: { flex: 1, gap: space.sm, marginStart: space.md },
});
