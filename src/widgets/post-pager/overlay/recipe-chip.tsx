import type { Post } from '@cooking/core/post';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Tappable } from '@/shared/components';
import { corners, palettes, SchemeContext, sizes, space } from '@/shared/design';
import { formatDuration, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

export function RecipeChip({ recipe }: { recipe: NonNullable<Post['recipe']> }): ReactElement {
  const t = useText();
  const { id, title, totalMinutes } = recipe;
  return (
    <SchemeContext value="light">
      <Tappable
        role="link"
        label={t('feed.openRecipe', { title })}
        style={styles.chip}
        onPress={() => router.push(routes.recipe(id))}
      >
        <Icon name="restaurant" size={16} color="action" />
        <AppText variant="label" numberOfLines={1} style={{ flexShrink: 1 }}>
          {title}
        </AppText>
        {totalMinutes ? (
          <AppText variant="small" color="secondary" style={{ flexShrink: 0 }}>
            {formatDuration(t, totalMinutes * 60)}
          </AppText>
        ) : null}
        <Icon name="chevron-forward" size={14} color="secondary" />
      </Tappable>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: space.md,
    paddingEnd: space.sm,
    borderRadius: corners.pill,
    backgroundColor: palettes.light.tint,
  },
});
