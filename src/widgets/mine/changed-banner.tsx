import { hasUnseenChanges } from '@cooking/core/cookbook';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCookbookActions, useKeptContent, useSavedItem } from '@/entities/cookbook';
import { AppText, Icon, Tappable } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { ChangesSheet } from './changes-sheet';

/** Shows while the author of a saved recipe has made changes that I have not looked at. */
export function ChangedBanner({ recipeId }: { recipeId: string }): ReactElement | null {
  const t = useText();
  const colors = useColors();
  const item = useSavedItem(recipeId);
  const { recipe, before } = useKeptContent(recipeId) ?? {};
  const { change } = useCookbookActions();
  const [open, setOpen] = useState(false);
  if (!item || !recipe || !before || !hasUnseenChanges(item)) return null;

  const acknowledge = (): void => {
    setOpen(false);
    const set = { seenVersion: recipe.updatedAt, title: recipe.title };
    change({ ids: [recipeId], set, seen: recipe });
  };

  return (
    <>
      <Tappable
        label={t('cookbook.changedBanner')}
        style={[styles.banner, { backgroundColor: colors.cautionTint }]}
        onPress={() => setOpen(true)}
      >
        <Icon name="git-compare-outline" color="caution" />
        <View style={{ flex: 1 }}>
          <AppText variant="label" color="caution">
            {t('cookbook.changedBanner')}
          </AppText>
          <AppText variant="small" color="caution">
            {t('cookbook.whatChanged')}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="caution" />
      </Tappable>
      {open && (
        <ChangesSheet
          before={before}
          recipe={recipe}
          onAcknowledge={acknowledge}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: corners.field,
  },
});
