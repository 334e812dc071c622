import { NO_SEARCH, withText, type Found } from '@cooking/core/search';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStillShown } from '@/entities/post';
import { outdateResults, useTrends } from '@/entities/search';
import { AppText, Button, Chip, ChipWrap, Skeleton, Tappable } from '@/shared/components';
import { corners, space } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { Picture } from '@/widgets/picture';
import type { SearchProps } from '../model/current-search';
import { Section } from './section';

const PICTURE = { width: 136, height: 136, borderRadius: corners.card };

export function Trending({ search }: SearchProps): ReactElement {
  const t = useText();
  const stillShown = useStillShown();
  const { data: trends, error, isPaused, refetch } = useTrends(search.query);

  if (!trends) {
    const retry = (
      <Button compact look="plain" label={t('common.retry')} onPress={() => refetch()} />
    );
    return (
      <Section title={t('search.trending')} action={error && retry}>
        {error || isPaused ? (
          <AppText variant="small" color="secondary">
            {describeError(t, error)}
          </AppText>
        ) : (
          <View
            role="progressbar"
            aria-label={t('common.loading')}
            style={{ flexDirection: 'row', gap: space.md, paddingBottom: 2 * space.huge }}
          >
            <Skeleton {...PICTURE} />
            <Skeleton {...PICTURE} />
          </View>
        )}
      </Section>
    );
  }

  const recipes = [...trends.recipes, ...trends.newest].filter(({ id, person }) =>
    stillShown({ id, authorId: person.id, fetchedAt: trends.fetchedAt }),
  );
  return (
    <>
      {recipes.length > 0 && (
        <Section title={t(trends.recipes.length > 0 ? 'search.trending' : 'search.newRecipes')}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={{ marginHorizontal: -space.lg }}
            contentContainerStyle={{ gap: space.md, paddingHorizontal: space.lg }}
          >
            {recipes.map((found) => (
              <RecipeCard key={found.id} {...found} />
            ))}
          </ScrollView>
        </Section>
      )}
      {trends.hashtags.length > 0 && (
        <Section title={t('search.trendingTags')}>
          <ChipWrap>
            {trends.hashtags.map((tag) => (
              <Chip
                key={tag}
                label={`#${tag}`}
                onPress={() => search.submit(withText(NO_SEARCH, `#${tag}`))}
              />
            ))}
          </ChipWrap>
        </Section>
      )}
    </>
  );
}

function RecipeCard({ post, person }: Found): ReactElement | null {
  if (!post?.recipe) return null;
  const { id, title } = post.recipe;
  return (
    <Tappable
      role="link"
      label={title}
      style={{ width: PICTURE.width }}
      onPress={() => {
        outdateResults();
        router.push(routes.recipe(id));
      }}
    >
      <Picture path={post.thumbPath} style={[PICTURE, { marginBottom: space.sm }]} />
      <AppText variant="label" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondary" numberOfLines={1}>
        {person.displayName}
      </AppText>
    </Tappable>
  );
}
