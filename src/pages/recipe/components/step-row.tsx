import { segmentOf, type Numbered } from '@cooking/core/cooking';
import type { StepLine } from '@cooking/core/recipe';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, Chip, ChipWrap } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { formatClock, useText } from '@/shared/i18n';
import { StepText, StepTimers, type Cooking } from '@/widgets/recipe';
import { LineNotes } from '@/widgets/recipe-comments';
import { StepPhotos } from './more-photos';

const BADGE = 28;

type StepRowProps = {
  cooking: Cooking;
  step: Numbered<StepLine>;
  onWatch: (seconds: number) => void;
};

export function StepRow({ cooking: { view, scale }, step, onWatch }: StepRowProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const moment = segmentOf(step, view.recipe.steps, view.post?.durationSec ?? 0)?.startSec;
  const text = <StepText text={step.text} scale={scale} />;

  return (
    <View style={{ flexDirection: 'row', alignItems: 'flex-start', gap: space.md }}>
      <View
        style={{
          minWidth: BADGE,
          padding: space.xs,
          borderRadius: corners.pill,
          backgroundColor: colors.tint,
        }}
      >
        <AppText variant="label" color="action" align="center">
          {step.number}
        </AppText>
      </View>
      <View style={{ flex: 1, paddingVertical: 2 }}>
        {moment === undefined ? (
          text
        ) : (
          // A screen reader and a keyboard use the chip below.
          <Pressable accessible={false} tabIndex={-1} onPress={() => onWatch(moment)}>
            {text}
          </Pressable>
        )}
        <StepPhotos recipe={view.recipe} stepId={step.id} />
        <ChipWrap>
          <StepTimers recipe={view.recipe} step={step} />
          {moment !== undefined && (
            <Chip
              icon="play"
              label={formatClock(moment)}
              aria-label={t('recipe.watchFrom', { time: formatClock(moment) })}
              onPress={() => onWatch(moment)}
            />
          )}
        </ChipWrap>
        {view.post && <LineNotes post={view.post} lineId={step.id} />}
      </View>
    </View>
  );
}
