import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { SteppedSlider } from '@/widgets/recipe';

const STEPS_A_UNIT = 10;

type LabelledSliderProps = {
  label: string;
  /** False where the value is not a number of seconds, and is not shown. */
  timed?: boolean;
  value: number;
  most: number;
  onChange: (value: number) => void;
};

/** From zero to `most`, in tenths. */
export function LabelledSlider({
  label,
  timed = true,
  value,
  most,
  onChange,
}: LabelledSliderProps): ReactElement {
  const t = useText();
  const [step, lastStep] = [Math.round(value * STEPS_A_UNIT), Math.round(most * STEPS_A_UNIT)];
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center' }}>
      <View style={{ minWidth: 64 }}>
        <AppText variant="label">{label}</AppText>
        {timed && (
          <AppText variant="caption" color="secondary">
            {t('common.seconds', { value: (step / STEPS_A_UNIT).toFixed(1) })}
          </AppText>
        )}
      </View>
      <View style={{ flex: 1 }}>
        <SteppedSlider
          labels={[t('create.less', { label }), label, t('create.more', { label })]}
          least={0}
          most={lastStep}
          value={step}
          onChange={(chosen) => onChange(chosen >= lastStep ? most : chosen / STEPS_A_UNIT)}
        />
      </View>
    </View>
  );
}
