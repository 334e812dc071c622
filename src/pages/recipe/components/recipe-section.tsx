import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { space } from '@/shared/design';

type RecipeSectionProps = { title: string; children: ReactNode };

export function RecipeSection({ title, children }: RecipeSectionProps): ReactElement {
  return (
    <View style={{ gap: space.md }}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}
