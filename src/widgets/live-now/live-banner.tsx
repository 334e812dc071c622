import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLives } from '@/entities/live';
import { AppText, Icon, Tappable } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { LiveBadge } from './live-badge';

/** Leads to a cook's live, while they have one that I may watch. */
export function LiveBanner({ hostId }: { hostId: string }): ReactElement | null {
  const t = useText();
  const { tint } = useColors();
  const live = useLives(hostId).data?.[0];
  if (!live) return null;
  return (
    <Tappable
      role="link"
      label={t('live.watch', { title: live.title })}
      style={[styles.banner, { backgroundColor: tint }]}
      onPress={() => router.navigate(routes.live(live.id))}
    >
      <LiveBadge />
      <AppText variant="label" numberOfLines={1} style={{ flex: 1 }}>
        {live.title}
      </AppText>
      <Icon name="chevron-forward" size={18} color="action" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderRadius: corners.field,
  },
});
