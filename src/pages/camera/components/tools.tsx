import { COUNTDOWNS_SEC } from '@cooking/core/editing';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChoiceChips, IconButton, Sheet } from '@/shared/components';
import { space } from '@/shared/design';
import { formatDuration, useText } from '@/shared/i18n';
import type { Settings } from '../hooks/use-shooting';

type ToolsProps = {
  settings: Settings;
  disabled: boolean;
  onChange: (changes: Partial<Settings>) => void;
  onStyle: () => void;
  onFlip: () => void;
};

export function Tools({ settings, disabled, onChange, onStyle, onFlip }: ToolsProps): ReactElement {
  const t = useText();
  const { countdownSec } = settings;
  const [timing, setTiming] = useState(false);
  const close = (): void => setTiming(false);

  return (
    <View style={{ flexDirection: 'row', gap: space.sm }}>
      <Chip
        icon="color-wand-outline"
        label={t('create.tool-style')}
        disabled={disabled}
        onPress={onStyle}
      />
      <Chip
        icon="timer-outline"
        label={countdownSec > 0 ? formatDuration(t, countdownSec) : t('create.timer')}
        accessibilityHint={t('create.timer')}
        selected={countdownSec > 0}
        disabled={disabled}
        onPress={() => setTiming(true)}
      />
      <IconButton
        icon="camera-reverse-outline"
        label={t('create.flip')}
        disabled={disabled}
        onPress={onFlip}
      />
      {timing && (
        <Sheet title={t('create.timer')} onClose={close}>
          <ChoiceChips<number>
            label={t('create.countdown')}
            choices={COUNTDOWNS_SEC}
            nameOf={(seconds) => (seconds > 0 ? formatDuration(t, seconds) : t('create.look-none'))}
            value={countdownSec}
            onChange={(seconds) => {
              onChange({ countdownSec: seconds });
              close();
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
