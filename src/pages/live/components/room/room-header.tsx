import type { LiveCard } from '@cooking/core/live';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/shared/components';
import { space } from '@/shared/design';
import { formatCount, useText } from '@/shared/i18n';
import { LiveBadge } from '@/widgets/live-now';
import { Avatar } from '@/widgets/picture';

type RoomHeaderProps = { live: LiveCard; children: ReactNode };

export function RoomHeader({ live, children }: RoomHeaderProps): ReactElement {
  const t = useText();
  return (
    <View style={[styles.row, { paddingHorizontal: space.sm }]}>
      <Avatar person={live.host} size={40} />
      <View style={{ flex: 1, marginHorizontal: space.sm }}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {live.host.displayName}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={t('live.watching', { total: live.viewerCount })}
          style={[styles.row, { gap: space.xs }]}
        >
          <LiveBadge />
          <Icon name="eye" size={14} />
          <AppText variant="caption" weight="SemiBold" maxFontSizeMultiplier={1.3}>
            {formatCount(t, live.viewerCount)}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
