import { cuisineName } from '@cooking/core/cuisine';
import { dietName } from '@cooking/core/diet';
import type { Post } from '@cooking/core/post';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '@/shared/components';
import { corners, palettes, SchemeContext, space } from '@/shared/design';
import { formatDuration, useLanguage, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { usePager } from '../pager/place-store';
import { useTopBarClearance } from '../pager/stage';
import { Foot } from './foot';
import { TapArea } from './tap-area';

const SHORT_SCREEN = 700;
const FIXED_SIZE = { align: 'center', maxFontSizeMultiplier: 1.2 } as const;

/** A recipe that was posted without a picture, set like a card from a recipe box. */
export function TextCard({ post, children }: { post: Post; children: ReactNode }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { height } = usePager();
  const top = useTopBarClearance();
  const { recipe, cuisine } = post;
  const title = recipe?.title ?? post.caption;
  const facts = [
    ...(recipe?.totalMinutes ? [formatDuration(t, recipe.totalMinutes * 60)] : []),
    ...post.diets.slice(0, 2).map((diet) => dietName(diet, language)),
  ];

  return (
    <>
      <TapArea label={title} onTap={() => recipe && router.push(routes.recipe(recipe.id))}>
        <LinearGradient
          colors={[palettes.light.accent, palettes.dark.tint]}
          style={[styles.ground, { paddingTop: top, paddingBottom: height * 0.38 }]}
        >
          <SchemeContext value="light">
            <View style={styles.card}>
              <Icon name="restaurant-outline" size={28} color="accent" />
              {cuisine && (
                <AppText variant="label" color="action" {...FIXED_SIZE}>
                  {cuisineName(cuisine, language)}
                </AppText>
              )}
              <AppText
                variant={height < SHORT_SCREEN ? 'heading' : 'title'}
                numberOfLines={height < SHORT_SCREEN ? 3 : 5}
                {...FIXED_SIZE}
              >
                {title}
              </AppText>
              <View style={styles.rule} />
              {facts.length > 0 && (
                <AppText variant="small" color="secondary" numberOfLines={2} {...FIXED_SIZE}>
                  {facts.join(' · ')}
                </AppText>
              )}
              {recipe && (
                <AppText variant="label" color="action" {...FIXED_SIZE}>
                  {t('feed.seeRecipe')}
                </AppText>
              )}
            </View>
          </SchemeContext>
        </LinearGradient>
      </TapArea>
      {children}
      <Foot />
    </>
  );
}

const styles = StyleSheet.create({
  // The margins keep the card clear of the buttons beside it.
  ground: { flex: 1, justifyContent: 'center', paddingHorizontal: 60 },
  card: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: '10%',
    borderRadius: corners.sheet,
    backgroundColor: palettes.light.tint,
  },
  rule: { width: space.huge, height: 2, margin: space.xs, backgroundColor: palettes.light.accent },
});
