import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';

type SectionProps = { title: string; children: ReactElement[] };

export function Section({ title, children }: SectionProps): ReactElement {
  const t = useText();
  return (
    <View style={{ gap: space.md, marginTop: space.sm }}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
      {children.length === 0 && <AppText color="secondary">{t('analytics.noViews')}</AppText>}
    </View>
  );
}
