import { titleOf, type Item } from '@cooking/core/cookbook';
import type { ReactElement } from 'react';
import { AppText, ScreenBody } from '@/shared/components';
import { goBack } from '@/shared/navigation';
import { Placeholder } from '@/widgets/mine';

/** A saved recipe that I may no longer see. */
export function LostRecipe({ item }: { item: Item }): ReactElement {
  return (
    <ScreenBody>
      <AppText role="heading" variant="title">
        {titleOf(item)}
      </AppText>
      <Placeholder item={item} onRemoved={goBack} />
    </ScreenBody>
  );
}
