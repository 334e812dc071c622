import type { LiveCard } from '@cooking/core/live';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLives } from '@/entities/live';
import { Icon, Notice, QueryView, RowsSkeleton, Sheet, Tappable } from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { PersonRow } from '@/widgets/person';
import { LiveBadge } from './live-badge';

/** Lights up while anyone is live, and opens the list of them. */
export function LivesButton(): ReactElement {
  const t = useText();
  const lives = useLives();
  const [isOpen, setIsOpen] = useState(false);
  const total = lives.data?.length ?? 0;

  function open(): void {
    setIsOpen(true);
    lives.refetch();
  }

  function leaveFor(route: string): void {
    setIsOpen(false);
    router.navigate(route);
  }

  return (
    <>
      <Tappable
        label={total > 0 ? t('live.nowCounted', { total }) : t('live.now')}
        style={styles.button}
        onPress={open}
      >
        <Icon name={total > 0 ? 'radio' : 'radio-outline'} size={24} />
        {total > 0 && <LiveBadge />}
      </Tappable>
      {isOpen && (
        <Sheet title={t('live.now')} onClose={() => setIsOpen(false)}>
          <QueryView query={lives} skeleton={<RowsSkeleton />}>
            {(cards) => <LiveRows cards={cards} onChoose={leaveFor} />}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}

type LiveRowsProps = { cards: LiveCard[]; onChoose: (route: string) => void };

function LiveRows({ cards, onChoose }: LiveRowsProps): ReactElement {
  const t = useText();
  if (cards.length === 0) {
    return (
      <Notice
        icon="radio-outline"
        title={t('live.nobody')}
        hint={t('live.nobodyHint')}
        action={{ label: t('live.goLive'), onPress: () => onChoose(routes.goLive) }}
      />
    );
  }
  return (
    <View style={{ marginHorizontal: -space.lg }}>
      {cards.map(({ id, host, title }) => (
        <PersonRow
          key={id}
          person={host}
          detail={title}
          end={<LiveBadge />}
          onPress={() => onChoose(routes.live(id))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
