import { QUEUES, type Queue } from '@cooking/core/comment';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommentQueue } from '@/entities/comment';
import { AppText, Icon, Tappable } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { badgeOf } from '@/widgets/inbox';

function useQueueBadge(queue: Queue): string | null {
  const { query, stillWaits } = useCommentQueue(queue);
  return badgeOf(query.data?.filter(stillWaits).length ?? 0);
}

/** Leads a creator to their unanswered questions and held comments, while there are any. */
export function WaitingCard(): ReactElement | null {
  const t = useText();
  const { tint } = useColors();
  const badges = { unanswered: useQueueBadge('unanswered'), held: useQueueBadge('held') };
  const waiting = QUEUES.filter((queue) => badges[queue] !== null);
  if (waiting.length === 0) return null;
  const summary = waiting
    .map((queue) => `${t(`comment.filter-${queue}`)} (${badges[queue]})`)
    .join(' · ');
  return (
    <Tappable
      role="link"
      label={`${t('comment.queue')}. ${summary}`}
      style={[styles.card, { backgroundColor: tint }]}
      onPress={() => router.push({ pathname: routes.questions, params: { queue: waiting[0] } })}
    >
      <Icon name="help-circle" size={32} color="accent" />
      <View style={{ flex: 1 }}>
        <AppText variant="label">{t('comment.queue')}</AppText>
        <AppText variant="small" color="action">
          {summary}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginVertical: space.xs,
    padding: space.md,
    borderRadius: corners.card,
  },
});
