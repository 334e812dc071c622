import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { openCameraSettings, type CameraStatus } from '@/modules/camera';
import { Notice } from '@/shared/components';
import { useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';

type CameraNoticeProps = { status: CameraStatus; onRetry: () => void };

/** Covers the viewfinder when there is no picture, and says what to do. */
export function CameraNotice({ status, onRetry }: CameraNoticeProps): ReactElement | null {
  const t = useText();
  const colors = useColors();
  if (status !== 'denied' && status !== 'missing') return null;
  const retry = { label: t('common.retry'), onPress: onRetry };
  const settings = openCameraSettings && {
    label: t('create.openSettings'),
    onPress: openCameraSettings,
  };
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {status === 'denied' ? (
        <Notice
          icon="videocam-off-outline"
          title={t('create.denied')}
          hint={t(settings ? 'create.deniedHint' : 'create.deniedHintBrowser')}
          action={settings ?? retry}
        />
      ) : (
        <Notice
          icon="videocam-off-outline"
          title={t('create.noCamera')}
          hint={t('create.noCameraHint')}
          action={retry}
        />
      )}
    </ScrollView>
  );
}
