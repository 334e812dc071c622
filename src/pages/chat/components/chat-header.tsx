import { UNKNOWN_PRESENCE } from '@cooking/core/presence';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTyping } from '@/entities/message';
import { useLivePresence } from '@/entities/presence';
import { useInView } from '@/modules/video';
import { AppText, Band, IconButton, Tappable } from '@/shared/components';
import { space } from '@/shared/design';
import { formatHandle, useText } from '@/shared/i18n';
import { goBack, routes } from '@/shared/navigation';
import { PresenceAvatar, usePresenceText } from '@/widgets/presence';
import type { Partner } from '../hooks/use-partner';

const LINE = { flexDirection: 'row', alignItems: 'center' } as const;

export function ChatHeader({ person, isFriend }: Partner): ReactElement {
  const t = useText();
  const { top } = useSafeAreaInsets();
  const unknown = useMemo(() => ({ ...person, presence: UNKNOWN_PRESENCE }), [person]);
  const watched = useMemo(() => (isFriend ? [unknown] : []), [isFriend, unknown]);
  const [friend = unknown] = useLivePresence(watched, useInView());
  const presence = usePresenceText(friend.presence);
  const typing = useIsTyping(person.id);
  const line = typing ? t('message.typing') : (presence ?? formatHandle(person.handle));
  return (
    <Band>
      <View style={[LINE, { marginTop: top, padding: space.sm, paddingStart: space.xs }]}>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
        <Tappable
          role="link"
          label={`${person.displayName}. ${line}`}
          style={[LINE, { flex: 1, gap: space.md }]}
          onPress={() => router.push(routes.person(person.id))}
        >
          <PresenceAvatar friend={friend} />
          <View style={{ flex: 1 }}>
            <AppText variant="strong" numberOfLines={1}>
              {person.displayName}
            </AppText>
            <AppText variant="small" color={typing ? 'action' : 'secondary'} numberOfLines={1}>
              {line}
            </AppText>
          </View>
        </Tappable>
      </View>
    </Band>
  );
}
