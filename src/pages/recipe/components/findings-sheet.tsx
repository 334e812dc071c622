import { CHECKED_DIET_IDS, dietName } from '@cooking/core/diet';
import { judge, type DishReading, type Finding, type Verdict } from '@cooking/core/diet-check';
import { ALLERGEN_IDS, allergenName } from '@cooking/core/food';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Divider, Icon, Sheet, type IconName } from '@/shared/components';
import { space, type ColorName } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { evidenceText } from '@/widgets/food-findings';

const LOOKS: Record<Verdict, { icon: IconName; color: ColorName; rank: number }> = {
  contains: { icon: 'alert-circle', color: 'error', rank: 0 },
  'check-label': { icon: 'help-circle', color: 'caution', rank: 1 },
  'none-found': { icon: 'ellipse-outline', color: 'good', rank: 2 },
};

type FindingsSheetProps = {
  reading: DishReading;
  onClose: () => void;
};

export function FindingsSheet({ reading, onClose }: FindingsSheetProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  return (
    <Sheet title={t('recipe.findings')} onClose={onClose}>
      <AppText variant="small" color="secondary">
        {t('recipe.findingsHint')}
      </AppText>
      <FindingList
        subject="allergens"
        findings={ALLERGEN_IDS.map((id) => ({
          ...judge(reading, { kind: 'allergen', value: id }),
          name: allergenName(id, language),
        }))}
      />
      <Divider />
      <FindingList
        subject="diets"
        findings={CHECKED_DIET_IDS.map((id) => ({
          ...judge(reading, { kind: 'diet', value: id }),
          name: dietName(id, language),
        }))}
      />
    </Sheet>
  );
}

type FindingListProps = {
  subject: 'allergens' | 'diets';
  findings: (Finding & { name: string })[];
};

/** Subjects with the same verdict for the same lines share a row. */
function FindingList({ subject, findings }: FindingListProps): ReactElement {
  const t = useText();
  const worstFirst = [...findings].sort((a, b) => LOOKS[a.verdict].rank - LOOKS[b.verdict].rank);
  const rows = groupBy(worstFirst, ({ verdict, evidence }) =>
    [verdict, ...evidence.map(({ text }) => text)].join('\n'),
  );
  return (
    <View style={{ gap: space.md }}>
      <AppText role="heading" variant="label" color="secondary">
        {t(`recipe.${subject}`)}
      </AppText>
      {Object.entries(rows).map(([key, alike]) => {
        if (!alike[0]) return null;
        const { verdict, evidence } = alike[0];
        const { icon, color } = LOOKS[verdict];
        return (
          <View key={key} accessible style={{ flexDirection: 'row', gap: space.md }}>
            <Icon name={icon} color={color} />
            <View style={{ flex: 1 }}>
              <AppText variant="strong">{alike.map(({ name }) => name).join(' · ')}</AppText>
              <AppText variant="label" color={color}>
                {verdict === 'none-found' && evidence.length > 0
                  ? t('findings.vouched')
                  : t(`recipe.${subject}-${verdict}`)}
              </AppText>
              {evidence
                .map((one) => evidenceText(t, one))
                .map((line) => (
                  <AppText key={line} variant="small" color="secondary">
                    {line}
                  </AppText>
                ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
