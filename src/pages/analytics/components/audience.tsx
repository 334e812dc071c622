import { OTHERS, SMALLEST_GROUP } from '@cooking/core/analytics';
import type { Analytics, AudienceGroup } from '@cooking/core/analytics';
import { isolateLeftToRight } from '@cooking/core/text';
import type { ReactElement } from 'react';
import { AppText } from '@/shared/components';
import { Meter } from '@/shared/components/meter';
import { useLanguage, useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';
import { countryName } from '../model/country-name';
import { Section } from './section';

export function Audience({ analytics }: { analytics: Analytics }): ReactElement {
  const t = useText();
  const language = useLanguage();
  return (
    <>
      <Groups
        title={t('analytics.byCountry')}
        groups={analytics.countries}
        nameOf={(code) => countryName(code, language)}
      />
      <Groups title={t('analytics.byAge')} groups={analytics.ages} nameOf={isolateLeftToRight} />
      <AppText variant="small" color="secondary">
        {t('analytics.merged', { size: SMALLEST_GROUP })}
      </AppText>
    </>
  );
}

type GroupsProps = { title: string; groups: AudienceGroup[]; nameOf: (name: string) => string };

function Groups({ title, groups, nameOf }: GroupsProps): ReactElement {
  const t = useText();
  const { whole } = useAmounts();
  const everyone = groups.reduce((sum, { people }) => sum + people, 0);
  return (
    <Section title={title}>
      {groups.map(({ name, people }) => (
        <Meter
          key={name}
          label={name === OTHERS ? t('analytics.others') : nameOf(name)}
          figure={whole(people)}
          share={people / everyone}
        />
      ))}
    </Section>
  );
}
