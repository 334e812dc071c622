import { lastCookedAt, mayCopy } from '@cooking/core/cookbook';
import { RECIPE_LIMITS, type RecipeView } from '@cooking/core/recipe';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCollections, useKeepCopy } from '@/entities/cookbook';
import { useCookingProgress } from '@/entities/cooking';
import { useMyId } from '@/entities/session';
import { AppText, ChoiceChips, Icon, MenuRow, Sheet, showToast } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { describeError, formatDate, useLanguage, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { OrganiseSheet } from '@/widgets/collections';
import { LogSheet } from './log-sheet';
import { Note } from './note';
import { Stars } from './stars';
import { useMine } from './use-mine';

const SERVINGS = [null, ...Array.from({ length: RECIPE_LIMITS.servings }, (_, index) => index + 1)];

function ValueRow({
  value,
  ...row
}: ComponentProps<typeof MenuRow> & { value: string }): ReactElement {
  const end = (
    <AppText variant="small" color="secondary" numberOfLines={1} style={{ maxWidth: '45%' }}>
      {value}
    </AppText>
  );
  return <MenuRow {...row} aria-label={value ? `${row.label}: ${value}` : row.label} end={end} />;
}

function KeepCopyRow({ view }: { view: RecipeView }): ReactElement {
  const t = useText();
  const copy = useMutation({
    mutationFn: useKeepCopy(),
    onSuccess: (id) => {
      router.push(routes.recipe(id));
      const edit = (): void => router.push(routes.editRecipe(id));
      showToast(t('cookbook.copied'), { label: t('common.edit'), onPress: edit });
    },
    onError: (error) => showToast(describeError(t, error)),
  });
  return (
    <MenuRow
      icon="copy-outline"
      label={t('cookbook.keepCopy')}
      disabled={copy.isPending}
      onPress={() => copy.mutate(view)}
    />
  );
}

/** My rating, note, servings, cooking log and collections for a recipe. */
export function Mine({ view }: { view: RecipeView }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const colors = useColors();
  const myId = useMyId();
  const mine = useMine(view);
  const { entry, onEdit } = mine;
  const { forgetTimes } = useCookingProgress(view.recipe.id);
  const [sheet, setSheet] = useState<'servings' | 'log' | 'collections' | null>(null);
  const close = (): void => setSheet(null);
  const names = useCollections().flatMap(({ id, name }) =>
    entry.saved && entry.collectionIds.includes(id) ? name : [],
  );
  const last = lastCookedAt(entry);
  const times = entry.cookedAt.length;

  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <View style={styles.line}>
        <AppText role="heading" variant="heading" style={{ flex: 1 }}>
          {t('cookbook.mine')}
        </AppText>
        <Icon name="lock-closed-outline" size={14} color="secondary" />
        <AppText variant="caption" color="secondary">
          {t('cookbook.audience-private')}
        </AppText>
      </View>
      <Stars {...mine} />
      <View>
        <Note {...mine} />
        <ValueRow
          icon="calendar-outline"
          label={t('cookbook.log')}
          value={
            last === null
              ? t('cookbook.notCooked')
              : t('cookbook.cookedTimes', { times, date: formatDate(language, last) })
          }
          onPress={() => setSheet('log')}
        />
        {view.recipe.servings !== null && (
          <ValueRow
            icon="people-outline"
            label={t('cookbook.usualServings')}
            value={entry.usualServings?.toString() ?? t('cookbook.asWritten')}
            onPress={() => setSheet('servings')}
          />
        )}
        <ValueRow
          icon="albums-outline"
          label={t('cookbook.collections')}
          value={names.join(' · ')}
          onPress={() => setSheet('collections')}
        />
        {mayCopy(view, myId) && <KeepCopyRow view={view} />}
      </View>
      {view.post?.authorId === myId && (
        <AppText variant="small" color="secondary">
          {t('cookbook.savedBy', { count: view.post.saveCount })}
        </AppText>
      )}

      {sheet === 'log' && <LogSheet {...mine} onClose={close} />}
      {sheet === 'collections' && <OrganiseSheet subject={view} onClose={close} />}
      {sheet === 'servings' && (
        <Sheet title={t('cookbook.usualServings')} onClose={close}>
          <ChoiceChips
            label={t('cookbook.opensAt')}
            choices={SERVINGS}
            nameOf={(servings) => servings?.toString() ?? t('cookbook.asWritten')}
            value={entry.usualServings}
            onChange={(usualServings) => {
              onEdit({ set: { usualServings } });
              forgetTimes();
              close();
            }}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg, borderWidth: 1, borderRadius: corners.card },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
