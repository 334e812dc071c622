import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { StreamView, type Camera, type StillTaker } from '@/modules/live-transport';
import { localNotifications } from '@/modules/local-notifications';
import { AppText, Button, IconButton } from '@/shared/components';
import { space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';

type CameraViewProps = { camera: Camera; ref?: Ref<StillTaker> };

/** Fills a dark parent with my camera's picture, or with why there is none. */
export function CameraView({ camera, ref }: CameraViewProps): ReactElement {
  const t = useText();
  const { stream, fault, facing } = camera;
  const { openSettings } = localNotifications;
  if (stream) {
    const label = t('live.ownCamera');
    return <StreamView own ref={ref} stream={stream} label={label} mirrored={facing === 'user'} />;
  }
  return (
    <View style={styles.centre}>
      {fault ? (
        <>
          <AppText role="alert" variant="small" align="center">
            {t(`live.camera-${fault}`)}
          </AppText>
          {fault === 'denied' && openSettings && (
            <Button compact label={t('recipe.openSettings')} onPress={openSettings} />
          )}
          <Button compact look="outlined" label={t('common.retry')} onPress={camera.retry} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={stage.text} />
      )}
    </View>
  );
}

export function FlipButton({ camera }: { camera: Camera }): ReactElement {
  const t = useText();
  return (
    <IconButton
      icon="camera-reverse-outline"
      label={t('live.flip')}
      style={{ backgroundColor: stage.scrim }}
      onPress={camera.flip}
    />
  );
}

const styles = StyleSheet.create({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
});
