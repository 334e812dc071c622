import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, ChipWrap } from '@/shared/components';
import { useText } from '@/shared/i18n';
import type { Form } from './types';

/** The link that a pasted text held, which the recipe will credit unless it is removed. */
export function PastedSource({ form: { control, setValue } }: { form: Form }): ReactElement | null {
  const t = useText();
  const source = useWatch({ control, name: 'source' });
  if (!source) return null;
  const credit = t('recipe.from', { source: source.name });
  return (
    <ChipWrap>
      <Chip
        endIcon="close"
        label={credit}
        aria-label={`${t('common.remove')}: ${credit}`}
        onPress={() => setValue('source', null)}
      />
    </ChipWrap>
  );
}
