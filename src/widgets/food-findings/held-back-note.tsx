import { titleOf, type Item } from '@cooking/core/cookbook';
import type { Exclusion } from '@cooking/core/diet-check';
import type { ExclusionFinding } from '@cooking/core/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSavedFindings } from '@/entities/cookbook-search';
import { AppText, Icon } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { evidenceLines, foundNames } from './finding-text';

const MOST_LINES = 2;

type HeldBackNoteProps = { title: string; findings: ExclusionFinding[] };

/** Says why the dish that was asked for is not among the results. */
export function HeldBackNote({ title, findings }: HeldBackNoteProps): ReactElement | null {
  const t = useText();
  const language = useLanguage();
  const colors = useColors();
  const certain = findings.filter(({ verdict }) => verdict === 'contains');
  if (certain.length === 0) return null;
  return (
    <View accessible aria-live="polite" style={[styles.note, { backgroundColor: colors.surface }]}>
      <Icon name="ban-outline" color="error" />
      <View style={{ flex: 1 }}>
        <AppText variant="strong" numberOfLines={3}>
          {t('findings.heldBack', { title: title || t('profile.post') })}
        </AppText>
        <AppText variant="label" color="error">
          {t('findings.contains', { foods: foundNames(t, language, certain) })}
        </AppText>
        {evidenceLines(t, certain)
          .slice(0, MOST_LINES)
          .map((line) => (
            <AppText key={line} variant="small" color="secondary" numberOfLines={3}>
              {line}
            </AppText>
          ))}
      </View>
    </View>
  );
}

export function SavedHeldBackNote({
  item,
  exclusions,
}: {
  item: Item;
  exclusions: Exclusion[];
}): ReactElement {
  return <HeldBackNote title={titleOf(item)} findings={useSavedFindings(item, exclusions) ?? []} />;
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: space.md,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    padding: space.md,
    borderRadius: corners.card,
  },
});
