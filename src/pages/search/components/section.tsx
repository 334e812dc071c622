import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { sizes } from '@/shared/design';

type SectionProps = { title: string; action?: ReactNode; children: ReactNode };

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View>
      <View style={{ flexDirection: 'row', alignItems: 'center', minHeight: sizes.touch }}>
        <AppText role="heading" variant="strong" weight="Bold" style={{ flex: 1 }}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
