import { METRICS, seriesOf, totalOf, type Analytics, type Metric } from '@cooking/core/analytics';
import { worthOf } from '@cooking/core/wallet';
import type { ReactElement } from 'react';
import type { Priced } from '@/entities/wallet';
import { AppText } from '@/shared/components';
import { ChoiceTile, ChoiceTiles } from '@/shared/components/choice-tiles';
import { space } from '@/shared/design';
import { formatDuration, useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';
import { DayChart } from './day-chart';

type TrendsProps = {
  analytics: Priced<Analytics>;
  metric: Metric;
  onMetric: (metric: Metric) => void;
};

/** The period's totals, and the chart of the one that is chosen. */
export function Trends({ analytics, metric, onMetric }: TrendsProps): ReactElement {
  const t = useText();
  const { whole, money, signed } = useAmounts();
  const { days, currency, programme } = analytics;
  const formats: Record<Metric, (value: number) => string> = {
    views: whole,
    watchSec: (seconds) => formatDuration(t, seconds < 3600 ? seconds : seconds - (seconds % 60)),
    followers: whole,
    diamonds: (diamonds) => money(worthOf(diamonds, currency)),
  };

  function totalText(of: Metric): string {
    const total = totalOf(days, of);
    return of === 'followers' ? signed(total, whole(Math.abs(total))) : formats[of](total);
  }

  return (
    <>
      <ChoiceTiles label={t('analytics.chart')}>
        {METRICS.map((choice) => (
          <ChoiceTile
            key={choice}
            label={`${t(`analytics.${choice}`)}: ${totalText(choice)}`}
            selected={choice === metric}
            style={{ flexBasis: '45%', paddingHorizontal: space.md }}
            onPress={() => onMetric(choice)}
          >
            <AppText variant="small" color="secondary">
              {t(`analytics.${choice}`)}
            </AppText>
            <AppText variant="heading">{totalText(choice)}</AppText>
          </ChoiceTile>
        ))}
      </ChoiceTiles>
      <DayChart
        name={t(`analytics.${metric}`)}
        firstDay={days[0]?.day ?? 0}
        values={seriesOf(days, metric, programme.followers)}
        format={formats[metric]}
      />
    </>
  );
}
