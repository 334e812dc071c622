import { showStep } from '@cooking/core/cooking';
import { useMemo, type ReactElement } from 'react';
import { AppText, type AppTextProps } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { AmountText } from './amount-text';
import type { Cooking } from './use-cooking';

type StepTextProps = AppTextProps & { text: string; scale: Cooking['scale'] };

export function StepText({ text, scale, ...props }: StepTextProps): ReactElement {
  const t = useText();
  const shown = useMemo(() => showStep(text, scale), [text, scale]);
  return (
    <>
      <AmountText shown={shown} weight="Regular" {...props} />
      {shown.notScaled && (
        <AppText variant="caption" color="caution">
          {t('recipe.stepNotScaled')}
        </AppText>
      )}
    </>
  );
}
