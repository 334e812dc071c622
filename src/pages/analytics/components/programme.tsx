import { PROGRAMME, type ProgrammeProgress } from '@cooking/core/programme';
import type { ReactElement } from 'react';
import { AppText } from '@/shared/components';
import { Card } from '@/shared/components/card';
import { Meter } from '@/shared/components/meter';
import { useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';
import { useCoinWords } from '@/widgets/checkout';

export function Programme({ progress }: { progress: ProgrammeProgress }): ReactElement {
  const t = useText();
  const words = useCoinWords();
  const { whole } = useAmounts();
  const { minFollowers, minViews, windowDays, diamondsPerThousandViews } = PROGRAMME;
  const goals = [
    { label: t('analytics.followers'), value: progress.followers, goal: minFollowers },
    { label: t('analytics.recentViews', { windowDays }), value: progress.views, goal: minViews },
  ];
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('wallet.entry-program_payout')}
      </AppText>
      <AppText variant="label" color={progress.qualifies ? 'good' : 'text'}>
        {progress.qualifies
          ? t('analytics.qualified', { diamonds: words.diamonds(progress.diamonds) })
          : t('analytics.notQualified')}
      </AppText>
      {goals.map(({ label, value, goal }) => (
        <Meter
          key={label}
          label={label}
          figure={t('analytics.outOf', { value: whole(value), goal: whole(goal) })}
          share={value / goal}
        />
      ))}
      <AppText variant="small" color="secondary">
        {t('analytics.rate', { diamonds: words.diamonds(diamondsPerThousandViews) })}
      </AppText>
    </Card>
  );
}
