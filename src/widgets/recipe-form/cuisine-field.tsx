import { cuisinesOf } from '@cooking/core/recipe';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { CuisinePicker } from '@/widgets/cuisine-picker';
import type { Form } from './types';

export function CuisineField({ form: { control } }: { form: Form }): ReactElement {
  const main = useController({ control, name: 'cuisine' }).field;
  const more = useController({ control, name: 'moreCuisines' }).field;
  return (
    <CuisinePicker
      value={cuisinesOf({ cuisine: main.value, moreCuisines: more.value })}
      onChange={([first = null, ...rest]) => {
        main.onChange(first);
        if (rest.length > 0 || more.value) more.onChange(rest);
      }}
    />
  );
}
