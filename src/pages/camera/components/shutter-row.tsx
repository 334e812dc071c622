import { hasMedia, type PostDraft } from '@cooking/core/publishing';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { changeProject } from '@/entities/editing';
import { Button, ConfirmSheet, IconButton, Tappable } from '@/shared/components';
import { corners, space, stage, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import type { Shooting } from '../hooks/use-shooting';

type ShutterRowProps = {
  draft: PostDraft;
  shooting: Shooting;
  filming: boolean;
  /** The camera is running. */
  ready: boolean;
  /** The post has no room for another clip or photo. */
  full: boolean;
};

export function ShutterRow({
  draft: { id, project },
  shooting,
  filming,
  ready,
  full,
}: ShutterRowProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const [undoing, setUndoing] = useState(false);
  const { name } = shooting.phase;
  const idle = name === 'idle';
  const underWay = name === 'recording' || name === 'counting' || name === 'cueing';
  const mayGoOn = idle && hasMedia(project);
  const startLabel = t(filming ? 'create.record' : 'create.takePhoto');
  const undoLabel = t(filming ? 'create.undoClip' : 'create.undoPhoto');

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <IconButton
          icon="images-outline"
          label={t('create.gallery')}
          disabled={!idle || full}
          onPress={shooting.pick}
        />
        <IconButton
          icon="arrow-undo-outline"
          label={undoLabel}
          disabled={!mayGoOn}
          onPress={() => setUndoing(true)}
        />
      </View>
      <Tappable
        label={underWay ? t('create.stop') : startLabel}
        disabled={!underWay && (!idle || !ready || full)}
        style={styles.shutter}
        onPress={shooting.pressShutter}
      >
        <View
          style={[
            underWay ? styles.square : styles.disc,
            { backgroundColor: filming ? colors.accent : stage.text },
          ]}
        />
      </Tappable>
      <View style={styles.side}>
        <Button
          compact
          label={t('create.next')}
          disabled={!mayGoOn}
          onPress={() => router.replace(routes.editor(id))}
        />
      </View>
      {undoing && (
        <ConfirmSheet
          title={undoLabel}
          hint={t('create.cannotUndo')}
          confirmLabel={t('common.remove')}
          onConfirm={() =>
            changeProject(id, {
              clips: project.clips.slice(0, -1),
              photos: project.photos.slice(0, -1),
            })
          }
          onClose={() => setUndoing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: space.sm },
  side: { flex: 1, flexDirection: 'row', justifyContent: 'space-evenly' },
  shutter: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: corners.pill,
    borderColor: stage.text,
  },
  disc: { width: 60, height: 60, borderRadius: corners.pill },
  square: { width: 32, height: 32, borderRadius: corners.small },
});
