import { typedTimerSchema } from '@cooking/core/recipe-text';
import { limitedText } from '@cooking/core/text';
import { TIMER_NAME_LIMIT, type TimerRequest } from '@cooking/core/timer';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { startTimer } from '@/entities/timer';
import { Button, FormField } from '@/shared/components';
import { formatDuration, useText } from '@/shared/i18n';

const formSchema = z.object({
  name: limitedText(TIMER_NAME_LIMIT),
  seconds: typedTimerSchema.pipe(z.number('required')),
});

type NewTimerFormProps = Pick<TimerRequest, 'recipe'> & { onStarted: () => void };

export function NewTimerForm({ recipe, onStarted }: NewTimerFormProps): ReactElement {
  const t = useText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', seconds: '' },
  });
  const start = handleSubmit(({ name, seconds }) => {
    startTimer({ id: randomUUID(), name: name || formatDuration(t, seconds), seconds, recipe });
    onStarted();
  });
  return (
    <>
      <FormField control={control} name="name" label={t('recipe.timerName')} />
      <FormField
        control={control}
        name="seconds"
        label={t('recipe.timerLength')}
        hint={t('recipe.timerHint')}
        keyboardType="numbers-and-punctuation"
        onSubmitEditing={() => start()}
      />
      <Button icon="play" label={t('recipe.startTimer')} onPress={() => start()} />
    </>
  );
}
