import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';

type InboxRowProps = {
  /** What a screen reader says, in parts. */
  spoken: (string | null)[];
  route: string;
  unread?: boolean;
  picture: ReactNode;
  /** After the words, and part of the link. */
  end?: ReactNode;
  /** A control of its own, beside the link. */
  action?: ReactNode;
  children: ReactNode;
};

export function InboxRow({
  spoken,
  route,
  unread,
  picture,
  end,
  action,
  children,
}: InboxRowProps): ReactElement {
  const t = useText();
  const colors = useColors();
  return (
    <View style={styles.row}>
      {unread && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
      <Tappable
        role="link"
        label={[unread && t('notification.unread'), ...spoken].filter(Boolean).join('. ')}
        style={[styles.link, !action && { paddingEnd: space.lg }]}
        onPress={() => router.push(route)}
      >
        {picture}
        <View style={{ flex: 1 }}>{children}</View>
        {end}
      </Tappable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.xl,
    paddingVertical: 10,
  },
  dot: { position: 'absolute', start: 6, width: 8, height: 8, borderRadius: corners.pill },
});
