import { COMMENT_KINDS, type CommentDraft, type CommentKind } from '@cooking/core/comment';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drafting } from '@/entities/comment';
import { useDraftPhoto } from '@/entities/media';
import { Button, Chip, showToast } from '@/shared/components';
import { corners, space } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { Picture } from '@/widgets/picture';
import { ChipStrip } from '../chip-strip';
import { KIND_ICONS, LINE_ICON, lineName } from '../labels';
import { LineSheet } from '../line-sheet';

const PHOTO_SIDE = 1280;

type KindChipsProps = Pick<CommentDraft, 'line' | 'photoPath'> & {
  recipeId: string | undefined;
  chosen: CommentKind | null;
  change: Drafting['change'];
};

/** What a new comment is, the line that it points at, and the photo of what was made. */
export const KindChips = memo(function KindChips(props: KindChipsProps): ReactElement {
  const { recipeId, chosen, photoPath, change } = props;
  const t = useText();
  const photo = useDraftPhoto(photoPath, change, PHOTO_SIDE);
  const [picking, setPicking] = useState(false);
  const line = props.line && lineName(t, props.line);

  return (
    <View style={styles.block}>
      {chosen === 'made' && (
        <View style={styles.photoRow}>
          {photoPath ? (
            <>
              <Picture path={null} uri={photo.uri} style={styles.photo} />
              <Button
                compact
                look="plain"
                label={t('comment.removePhoto')}
                onPress={photo.remove}
              />
            </>
          ) : (
            <Button
              compact
              look="outlined"
              icon="camera-outline"
              label={t('comment.addPhoto')}
              onPress={() => photo.pick().catch((error) => showToast(describeError(t, error)))}
            />
          )}
        </View>
      )}
      <ChipStrip key={line}>
        {line && (
          <Chip
            selected
            icon={LINE_ICON}
            endIcon="close"
            label={line}
            aria-label={t('comment.removeNamed', { name: line })}
            onPress={() => change({ line: null })}
          />
        )}
        {COMMENT_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="checkbox"
            icon={KIND_ICONS[kind]}
            label={t(`comment.${kind}`)}
            selected={kind === chosen}
            onPress={() => change({ kind: kind === chosen ? null : kind })}
          />
        ))}
        {recipeId && !line && (
          <Chip
            icon={LINE_ICON}
            label={t('comment.line')}
            aria-label={t('comment.pointAtLine')}
            onPress={() => setPicking(true)}
          />
        )}
      </ChipStrip>
      {picking && recipeId && (
        <LineSheet
          recipeId={recipeId}
          onChoose={(picked) => change({ line: picked })}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  block: { paddingTop: space.xs, marginBottom: -space.xs },
  photoRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  photo: { width: 56, height: 56, borderRadius: corners.field },
});
