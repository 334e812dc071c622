import type { Person } from '@cooking/core/profile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useAskForLocation, useMyCell, useNearby } from '@/entities/nearby';
import { useBlockedSince } from '@/entities/relation';
import { AppText, Button, ErrorText, Skeleton, Tappable } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { Avatar } from '@/widgets/picture';
import { Section } from './section';

const AVATAR = 64;

export function Nearby(): ReactElement {
  const t = useText();
  const blockedSince = useBlockedSince();
  const cell = useMyCell();
  const nearby = useNearby(cell.data);
  if (cell.data === null) return <LocationPrompt />;

  const { data } = nearby;
  const people = data?.people.filter(({ id }) => !blockedSince(id, data.fetchedAt));
  const failed = people ? undefined : [cell, nearby].find(({ error }) => error);
  const note = people
    ? t('nearby.empty')
    : (failed || nearby.isPaused) && describeError(t, failed?.error);

  return (
    <Section
      title={t('nearby.title')}
      action={
        failed && (
          <Button compact look="plain" label={t('common.retry')} onPress={() => failed.refetch()} />
        )
      }
    >
      {people?.length ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {people.map((person) => (
            <Neighbour key={person.id} person={person} />
          ))}
        </ScrollView>
      ) : note ? (
        <AppText variant="small" color="secondary">
          {note}
        </AppText>
      ) : (
        <View role="progressbar" aria-label={t('common.loading')}>
          <Skeleton width={AVATAR} height={AVATAR} borderRadius={corners.pill} />
        </View>
      )}
    </Section>
  );
}

function Neighbour({ person }: { person: Person }): ReactElement {
  return (
    <Tappable
      role="link"
      label={person.displayName}
      style={{ width: AVATAR + space.xl, alignItems: 'center', gap: space.xs }}
      onPress={() => router.push(routes.person(person.id))}
    >
      <Avatar person={person} size={AVATAR} />
      <AppText variant="caption" align="center" numberOfLines={2}>
        {person.displayName}
      </AppText>
    </Tappable>
  );
}

function LocationPrompt(): ReactElement {
  const t = useText();
  const backgroundColor = useColors().surface;
  const asking = useAskForLocation();
  return (
    <View style={{ backgroundColor, gap: space.sm, padding: space.lg, borderRadius: corners.card }}>
      <AppText variant="strong">{t('nearby.prompt')}</AppText>
      <AppText variant="small" color="secondary">
        {t('nearby.promptHint')}
      </AppText>
      {asking.error && <ErrorText>{describeError(t, asking.error)}</ErrorText>}
      <Button
        compact
        look="outlined"
        icon="location-outline"
        label={t('nearby.enable')}
        busy={asking.isPending}
        onPress={() => asking.mutate()}
      />
    </View>
  );
}
