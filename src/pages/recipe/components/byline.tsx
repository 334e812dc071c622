import type { Recipe, RecipeView } from '@cooking/core/recipe';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText, Icon, showToast, Tappable, type IconName } from '@/shared/components';
import { sizes, space, type ColorName } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { Avatar } from '@/widgets/picture';
import { totalTimeText } from '@/widgets/total-time';

export function Byline({ view: { recipe, author, post } }: { view: RecipeView }): ReactElement {
  const t = useText();
  const time = useMemo(() => totalTimeText(t, recipe), [t, recipe]);
  const displayName = author.displayName || t('recipe.you');
  return (
    <View style={[styles.row, { flexWrap: 'wrap', columnGap: space.lg }]}>
      <Tappable
        role="link"
        label={displayName}
        style={[styles.row, styles.link]}
        onPress={() => router.push(routes.person(author.id))}
      >
        <Avatar person={{ ...author, displayName }} size={28} />
        <AppText variant="label" numberOfLines={1} style={styles.shrinks}>
          {displayName}
        </AppText>
      </Tappable>
      {time !== null && <Fact icon="time-outline" text={time} />}
      {post === null && <Fact icon="lock-closed-outline" text={t('recipe.private')} />}
      {recipe.source && <Credit source={recipe.source} />}
    </View>
  );
}

function Credit({
  source: { name, url },
}: {
  source: NonNullable<Recipe['source']>;
}): ReactElement {
  const t = useText();
  const text = t('recipe.from', { source: name || (url ?? '') });
  if (url === null) return <Fact icon="book-outline" text={text} />;
  return (
    <Tappable
      role="link"
      label={text}
      style={[styles.row, styles.link]}
      onPress={() => Linking.openURL(url).catch(() => showToast(t('common.failed')))}
    >
      <Fact icon="open-outline" text={text} color="action" />
    </Tappable>
  );
}

type FactProps = { icon: IconName; text: string; color?: ColorName };

function Fact({ icon, text, color = 'secondary' }: FactProps): ReactElement {
  return (
    <View style={[styles.row, styles.shrinks, { gap: space.xs }]}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="small" color={color} numberOfLines={1} style={styles.shrinks}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  link: { minHeight: sizes.touch, gap: space.sm },
  shrinks: { flexShrink: 1 },
});
