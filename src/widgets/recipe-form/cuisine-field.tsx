import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { CuisinePicker } from '@/widgets/cuisine-picker';
import type { Form } from './types';

export function CuisineField({ form: { control } }: { form: Form }): ReactElement {
  const { value, onChange } = useController({ control, name: 'cuisine' }).field;
  return <CuisinePicker value={value} onChange={onChange} />;
}
