import { linesOf, type Line } from '@cooking/core/comment';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRecipe } from '@/entities/recipe';
import { AppText, QueryView, RowsSkeleton, Sheet, Tappable } from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { useText } from '@/shared/i18n';

type LineSheetProps = { recipeId: string; onChoose: (line: Line) => void; onClose: () => void };

/** Chooses one of a recipe's ingredients or steps. */
export function LineSheet({ recipeId, onChoose, onClose }: LineSheetProps): ReactElement {
  const t = useText();
  const query = useRecipe(recipeId);

  function section(title: string, lines: Line[]): ReactElement | null {
    if (lines.length === 0) return null;
    return (
      <>
        <AppText role="heading" variant="label" color="secondary" style={{ marginTop: space.md }}>
          {title}
        </AppText>
        {lines.map((line) => (
          <Tappable
            key={line.id}
            label={line.text}
            style={styles.line}
            onPress={() => {
              onClose();
              onChoose(line);
            }}
          >
            {line.stepNumber !== null && (
              <AppText variant="strong" color="action">
                {line.stepNumber}
              </AppText>
            )}
            <AppText numberOfLines={2} style={{ flex: 1 }}>
              {line.text}
            </AppText>
          </Tappable>
        ))}
      </>
    );
  }

  return (
    <Sheet title={t('comment.line')} heightShare={0.66} onClose={onClose}>
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {({ recipe }) => (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.lines}>
            {section(t('recipe.ingredients'), linesOf({ ...recipe, steps: [] }))}
            {section(t('recipe.steps'), linesOf({ ...recipe, ingredients: [] }))}
          </ScrollView>
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: space.xl, paddingBottom: space.xl },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
    paddingVertical: space.xs,
  },
});
