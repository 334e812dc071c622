import type { Item } from '@cooking/core/cookbook';
import type { Exclusion } from '@cooking/core/diet-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSavedFindings } from '@/entities/cookbook-search';
import { Button } from '@/shared/components';
import { space } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import {
  CheckLabelHeading,
  doubtLines,
  DoubtLines,
  type DoubtfulSection,
} from '@/widgets/food-findings';
import { CARD_COLUMNS, GRID_STYLE } from './card';

/** They stand outside the recycling list, and each has to read its recipe. */
const CARDS_AT_A_TIME = 20;

type DoubtfulCardsProps = {
  section: DoubtfulSection;
  items: Item[];
  exclusions: Exclusion[];
  renderItem: (cell: { item: Item }) => ReactElement;
};

/** The matches that need a label check, each with its line. */
export function DoubtfulCards({
  section,
  items,
  exclusions,
  renderItem,
}: DoubtfulCardsProps): ReactElement {
  const t = useText();
  const [most, setMost] = useState(CARDS_AT_A_TIME);
  const shown = section.open ? items.slice(0, most) : [];
  return (
    <View>
      <View style={{ marginHorizontal: -GRID_STYLE.paddingHorizontal }}>
        <CheckLabelHeading section={section} />
      </View>
      <View style={styles.rows}>
        {shown.map((item) => (
          <View key={item.id} style={styles.cell}>
            {renderItem({ item })}
            <Doubts item={item} exclusions={exclusions} />
          </View>
        ))}
      </View>
      {section.open && items.length > most && (
        <Button
          compact
          look="plain"
          label={t('findings.showMore')}
          onPress={() => setMost(most + CARDS_AT_A_TIME)}
        />
      )}
    </View>
  );
}

function Doubts({ item, exclusions }: { item: Item; exclusions: Exclusion[] }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const findings = useSavedFindings(item, exclusions) ?? [];
  return (
    <View style={styles.doubts}>
      <DoubtLines lines={doubtLines(t, language, findings)} />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${100 / CARD_COLUMNS}%` },
  doubts: { marginTop: -space.sm, marginHorizontal: space.md / 2, marginBottom: space.md },
});
