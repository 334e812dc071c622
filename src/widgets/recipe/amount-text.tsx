import type { TextPart } from '@cooking/core/ingredient';
import { directionOf } from '@cooking/core/text';
import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '@/shared/components';

type AmountTextProps = AppTextProps & { shown: { text: string; parts: TextPart[] } };

/** A line of a recipe, with its amounts in bold. */
export function AmountText({ shown, ...props }: AmountTextProps): ReactElement {
  const direction = directionOf(shown.text);
  return (
    <AppText direction={direction} {...props}>
      {shown.parts.map(({ text, amount }, index) =>
        amount ? (
          <AppText key={index} direction={direction} {...props} weight="Bold">
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
