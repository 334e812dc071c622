import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Icon, Tappable } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';

/** The results that need a label check. With `more`, there are more than `count`. */
export type DoubtfulSection = {
  count: number;
  more: boolean;
  open: boolean;
  /** The sure results are folded away, since an endless list has no end to scroll to. */
  alone: boolean;
  show: (view: SectionView | null) => void;
};

type SectionView = 'open' | 'closed' | 'alone';
type Tally = { count: number; more: boolean; avoidedInDoubt: boolean };

/** A doubt about the avoid list stays closed until it is tapped, and again with each new search. */
export function useDoubtfulSection(searchKey: unknown, tally?: Tally): DoubtfulSection | null {
  const [chosen, choose] = useState<{ searchKey: unknown; view: SectionView | null }>();
  if (!tally || tally.count === 0) return null;
  const usual = tally.avoidedInDoubt ? 'closed' : 'open';
  const view = (chosen?.searchKey === searchKey ? chosen?.view : null) ?? usual;
  return {
    count: tally.count,
    more: tally.more,
    open: view !== 'closed',
    alone: view === 'alone',
    show: (next) => choose({ searchKey, view: next }),
  };
}

type SectionProps = { section: DoubtfulSection };

function countText({ count, more }: DoubtfulSection): string {
  return more ? `${count}+` : String(count);
}

export function CheckLabelHeading({ section }: SectionProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const { open, show } = section;
  const title = t('findings.checkLabel', { number: countText(section) });
  return (
    <Tappable
      label={title}
      aria-expanded={open}
      accessibilityHint={t('findings.checkLabelHint')}
      style={[styles.heading, { backgroundColor: colors.cautionTint }]}
      onPress={() => show(open ? 'closed' : 'open')}
    >
      <Icon name="help-circle" color="caution" />
      <View style={{ flex: 1 }}>
        <AppText variant="strong" color="caution">
          {title}
        </AppText>
        <AppText variant="small">{t('findings.checkLabelHint')}</AppText>
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="caution" />
    </Tappable>
  );
}

/** With no more sure results than this, the section is within sight. */
const FEW_RESULTS = 3;

/** Stands above a long list, and says how many follow it. */
export function DoubtfulShortcut({
  section,
  sureCount,
}: SectionProps & { sureCount: number }): ReactElement | null {
  const t = useText();
  const { alone, show } = section;
  if (sureCount <= FEW_RESULTS) return null;
  return (
    <Button
      compact
      look="plain"
      icon={alone ? 'list-outline' : 'help-circle-outline'}
      label={
        alone ? t('findings.allResults') : t('findings.moreToCheck', { number: countText(section) })
      }
      style={styles.shortcut}
      onPress={() => show(alone ? null : 'alone')}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.touch,
    marginHorizontal: space.lg,
    marginVertical: space.sm,
    padding: space.md,
    borderRadius: corners.card,
  },
  shortcut: { alignSelf: 'flex-start', maxWidth: '100%' },
});
