import { ANALYTICS_SPANS, type AnalyticsSpan, type Metric } from '@cooking/core/analytics';
import { useState, type ReactElement } from 'react';
import { useMyAnalytics } from '@/entities/analytics';
import {
  ChoiceChips,
  QueryView,
  Screen,
  ScreenBody,
  ScreenHeader,
  Skeleton,
} from '@/shared/components';
import { corners } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { PostRow } from '@/widgets/post-row';
import { Audience } from '../components/audience';
import { Programme } from '../components/programme';
import { Section } from '../components/section';
import { Trends } from '../components/trends';

export function AnalyticsScreen(): ReactElement {
  const t = useText();
  const [span, setSpan] = useState<AnalyticsSpan>(28);
  const [metric, setMetric] = useState<Metric>('views');
  const query = useMyAnalytics(span);
  return (
    <Screen>
      <ScreenHeader title={t('analytics.title')} />
      <ScreenBody>
        <ChoiceChips
          label={t('analytics.period')}
          choices={ANALYTICS_SPANS}
          nameOf={(count) => t('boost.days', { count })}
          value={span}
          onChange={setSpan}
        />
        <QueryView query={query} skeleton={<Skeleton height={360} borderRadius={corners.card} />}>
          {(analytics) => (
            <>
              <Trends analytics={analytics} metric={metric} onMetric={setMetric} />
              <Section title={t('analytics.topVideos')}>
                {analytics.topPosts.map((post) => (
                  <PostRow key={post.id} post={post} views={post.views} />
                ))}
              </Section>
              <Audience analytics={analytics} />
              <Programme progress={analytics.programme} />
            </>
          )}
        </QueryView>
      </ScreenBody>
    </Screen>
  );
}
