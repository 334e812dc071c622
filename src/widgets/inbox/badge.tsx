import { MOST_ON_BADGE } from '@cooking/core/notification';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnreadThreads } from '@/entities/message';
import { useUnreadNotifications } from '@/entities/notification';
import { AppText } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';

/** "3", "9+", or null when nothing is unread. */
export function badgeOf(count: number): string | null {
  if (count === 0) return null;
  return count > MOST_ON_BADGE ? `${MOST_ON_BADGE}+` : String(count);
}

export function useInboxBadge(): string | null {
  return badgeOf(useUnreadNotifications().length + useUnreadThreads().length);
}

/** Sits on the corner of a tab's icon. The tab's label says the same to a screen reader. */
export function TabBadge({ text }: { text: string }): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        top: space.sm,
        start: '52%',
        minWidth: 18,
        paddingVertical: 1,
        paddingHorizontal: space.xs,
        borderRadius: corners.pill,
        backgroundColor: colors.action,
      }}
    >
      <AppText
        variant="caption"
        weight="Bold"
        color="onAction"
        align="center"
        direction="ltr"
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </AppText>
    </View>
  );
}
