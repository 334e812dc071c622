import type { Friend, Presence } from '@cooking/core/presence';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, useColors } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { formatAge } from '@/shared/i18n/format-age';
import { Avatar } from '@/widgets/picture';

/** "Online", "Away" or when they were last seen. Null for someone who hides it. */
export function usePresenceText({ state, lastSeenAt }: Presence): string | null {
  const t = useText();
  const language = useLanguage();
  if (state !== 'offline') return t(`presence.${state}`);
  return lastSeenAt === null
    ? null
    : t('presence.lastSeen', { age: formatAge(t, language, lastSeenAt) });
}

/** Online is a full dot and away a ring, so colour is not all that tells them apart. */
export function PresenceAvatar({ friend }: { friend: Friend }): ReactElement {
  const colors = useColors();
  const { state } = friend.presence;
  const round = { borderRadius: corners.pill };
  const look =
    state === 'online'
      ? { backgroundColor: colors.good }
      : { borderWidth: 3, borderColor: colors.caution };
  return (
    <View>
      <Avatar person={friend} />
      {state !== 'offline' && (
        <View
          style={[
            round,
            { position: 'absolute', end: -2, bottom: -2, padding: 2, backgroundColor: colors.page },
          ]}
        >
          <View style={[round, look, { width: 12, height: 12 }]} />
        </View>
      )}
    </View>
  );
}
