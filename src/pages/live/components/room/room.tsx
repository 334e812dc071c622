import type { LiveCard } from '@cooking/core/live';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ShownBattle } from '@/entities/battle';
import { AppText, type Loadable } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { KeyboardAvoidingView } from '@/shared/platform/keyboard';
import { useOnline } from '@/shared/query';
import { Stage, useTopBarClearance } from '@/widgets/post-pager';
import { RivalHalf } from '../battle/rival-half';
import { Scoreboard } from '../battle/scoreboard';
import { ChatBox } from '../chat/chat-box';
import { ChatView } from '../chat/chat-view';
import { Plate } from './plate';
import { RoomHeader } from './room-header';

type RoomProps = {
  live: LiveCard;
  battle: ShownBattle | null;
  /** This device's standing with the server, as the host or as a viewer. */
  beat: Loadable<unknown>;
  picture: ReactNode;
  pictureOfRival: (rival: LiveCard) => ReactNode;
  actions: ReactNode;
  notice?: ReactNode;
  controls?: ReactNode;
  besideChatBox?: ReactNode;
  children: ReactNode;
};

/** What the host's screen and a viewer's have in common. */
export function Room({ live, battle, beat, ...parts }: RoomProps): ReactElement {
  const t = useText();
  const { bottom } = useSafeAreaInsets();
  const paddingTop = useTopBarClearance() + space.xs;
  const isCutOff = !useOnline() || Boolean(beat.error);
  const isSplit = battle?.phase === 'active';
  const hasScore = isSplit || battle?.phase === 'finished';
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const topBar = (
    <>
      <RoomHeader live={live}>{parts.actions}</RoomHeader>
      {!hasScore && <About live={live} />}
    </>
  );

  return (
    <Stage topBar={topBar} footClearance={bottom}>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={{ flex: 1, paddingTop }}
      >
        <View style={[styles.pictures, isSplit ? styles.split : StyleSheet.absoluteFill]}>
          <View style={{ flex: 1 }}>{parts.picture}</View>
          {isSplit && <RivalHalf liveId={battle.away.liveId} pictureOf={parts.pictureOfRival} />}
        </View>
        <View style={[styles.overlay, { paddingBottom: bottom + space.sm }]}>
          {hasScore && <Scoreboard battle={battle} host={live.host} />}
          <ChatView live={live} />
          {isCutOff && (
            <Plate role="alert">
              <AppText variant="label">{t('live.reconnecting')}</AppText>
            </Plate>
          )}
          {parts.notice}
          {parts.controls}
          <ChatBox live={live} isConnected={!isCutOff && beat.data !== undefined}>
            {parts.besideChatBox}
          </ChatBox>
        </View>
      </KeyboardAvoidingView>
      {parts.children}
    </Stage>
  );
}

function About({ live: { title, tags } }: { live: LiveCard }): ReactElement {
  return (
    <Plate style={{ margin: space.sm, maxWidth: '82%' }}>
      <AppText role="heading" variant="label" numberOfLines={2}>
        {title}
      </AppText>
      {tags.length > 0 && (
        <AppText variant="caption" numberOfLines={1}>
          {tags.map((tag) => `#${tag}`).join(' ')}
        </AppText>
      )}
    </Plate>
  );
}

const styles = StyleSheet.create({
  pictures: { flexDirection: 'row', gap: 2 },
  split: { height: '34%' },
  overlay: { flex: 1, gap: space.sm, padding: space.sm, pointerEvents: 'box-none' },
});
