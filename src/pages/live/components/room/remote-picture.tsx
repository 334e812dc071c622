import type { LiveCard } from '@cooking/core/live';
import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Attendance } from '@/entities/live';
import { useReceivedStream, useStill } from '@/entities/live-video';
import { StreamView } from '@/modules/live-transport';
import { setMuted, useMuted } from '@/modules/video';
import { AppText } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Plate } from './plate';

/** A host's stream, or their stills while I wait for a seat. */
export function RemotePicture({ live, ice, place }: Attendance & { live: LiveCard }): ReactElement {
  const t = useText();
  const stream = useReceivedStream(live, ice);
  const muted = useMuted();
  const focused = useIsFocused();
  const name = live.host.displayName;
  if (stream) {
    return (
      <StreamView
        stream={stream}
        label={t('live.videoOf', { name })}
        muted={muted || !focused}
        onSoundRefused={() => setMuted(true)}
      />
    );
  }
  if (place === 0) return <Placeholder>{t('live.connecting')}</Placeholder>;
  return (
    <>
      <Still liveId={live.id} label={t('live.stillOf', { name })} />
      <Placeholder>{t('live.waiting', { place })}</Placeholder>
    </>
  );
}

function Still({ liveId, label }: { liveId: string; label: string }): ReactElement | null {
  const uri = useStill(liveId);
  if (uri === null) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      cachePolicy="none"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Says why a picture's place holds no video. */
export function Placeholder({ children }: { children: string }): ReactElement {
  return (
    <View style={styles.placeholder}>
      <Plate role="status" style={{ alignSelf: 'center' }}>
        <AppText variant="caption" align="center">
          {children}
        </AppText>
      </Plate>
    </View>
  );
}

const styles = StyleSheet.create({
  // High enough to stay clear of the chat.
  placeholder: { position: 'absolute', top: '24%', width: '100%', paddingHorizontal: space.sm },
});
