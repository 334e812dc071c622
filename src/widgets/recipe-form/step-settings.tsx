import { offeredTimers } from '@cooking/core/cooking';
import type { Post } from '@cooking/core/post';
import { typedTimerSchema } from '@cooking/core/recipe-text';
import { useMemo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText, Button, FormField, Icon, type IconName } from '@/shared/components';
import { corners, space } from '@/shared/design';
import { formatClock, formatDuration, useText } from '@/shared/i18n';
import { SourceVideo, SteppedSlider } from '@/widgets/recipe';
import type { Form } from './types';

type StepProps = { control: Form['control']; index: number };

const row = { flexDirection: 'row', alignItems: 'center', gap: space.xs } as const;

export function StepSettings({
  control,
  index,
  post,
  onFocus,
}: StepProps & { post: Post | null; onFocus: () => void }): ReactElement {
  const t = useText();
  return (
    <View style={{ gap: space.md, padding: space.md, paddingTop: 0 }}>
      <FormField
        control={control}
        name={`steps.${index}.timer`}
        label={t('recipe.timer')}
        hint={t('recipe.timerHint')}
        keyboardType="numbers-and-punctuation"
        onFocus={onFocus}
      />
      {post?.durationSec ? (
        <MomentField control={control} index={index} post={post} endSec={post.durationSec} />
      ) : null}
    </View>
  );
}

type MomentFieldProps = StepProps & { post: Post; endSec: number };

function MomentField({ control, index, post, endSec }: MomentFieldProps): ReactElement {
  const t = useText();
  const { value, onChange } = useController({ control, name: `steps.${index}.videoSec` }).field;
  const earlier = useWatch({ control, name: 'steps' }).slice(0, index);

  if (value === null) {
    return (
      <Button
        compact
        look="outlined"
        icon="film-outline"
        label={t('recipe.setMoment')}
        onPress={() => onChange(Math.max(0, ...earlier.map(({ videoSec }) => videoSec ?? 0)))}
      />
    );
  }
  return (
    <View>
      <View style={row}>
        <AppText variant="label" style={{ flex: 1 }}>
          {t('recipe.startsAt', { time: formatClock(value) })}
        </AppText>
        <Button
          compact
          look="plain"
          label={t('recipe.clearMoment')}
          onPress={() => onChange(null)}
        />
      </View>
      <SourceVideo
        post={post}
        loop={{ startSec: value, endSec }}
        style={{ height: 180, borderRadius: corners.field }}
      />
      <SteppedSlider
        labels={[t('recipe.earlier'), t('recipe.setMoment'), t('recipe.later')]}
        least={0}
        most={Math.max(1, Math.ceil(endSec) - 1)}
        value={Math.floor(value)}
        onChange={onChange}
      />
    </View>
  );
}

/** The timers and the moment that cooks will be offered on a step. */
export function StepSummary({ control, index }: StepProps): ReactElement | null {
  const t = useText();
  const [text = '', timer = '', videoSec = null] = useWatch({
    control,
    name: [`steps.${index}.text`, `steps.${index}.timer`, `steps.${index}.videoSec`],
  });
  const timers = useMemo(
    () => offeredTimers({ text, timerSec: typedTimerSchema.safeParse(timer).data ?? null }),
    [text, timer],
  );
  const marks = timers.map((seconds): [IconName, string] => [
    'timer-outline',
    formatDuration(t, seconds),
  ]);
  if (videoSec !== null) marks.push(['play', formatClock(videoSec)]);
  if (marks.length === 0) return null;
  return (
    <View style={[row, { flexWrap: 'wrap', columnGap: space.md, paddingStart: space.md }]}>
      {marks.map(([icon, words]) => (
        <View key={words} style={row}>
          <Icon name={icon} size={14} color="accent" />
          <AppText variant="caption" color="secondary">
            {words}
          </AppText>
        </View>
      ))}
    </View>
  );
}
