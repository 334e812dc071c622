import { dayText, readCookedDay } from '@cooking/core/cookbook';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, DateField, Icon, IconButton } from '@/shared/components';
import { space } from '@/shared/design';
import { formatDate, useLanguage, useText } from '@/shared/i18n';
import { TypingSheet } from '@/widgets/typing-sheet';
import type { MineProps } from './use-mine';

export function LogSheet({
  entry,
  onEdit,
  onClose,
}: MineProps & { onClose: () => void }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const [day, setDay] = useState(() => dayText(Date.now()));
  const [settledDay, setSettledDay] = useState(day);
  const [refusedDay, setRefusedDay] = useState<string | null>(null);

  function add(): void {
    const time = readCookedDay(day, Date.now());
    if (time === null) return setRefusedDay(day);
    onEdit({ add: { cookedAt: [time] } });
    setSettledDay(day);
  }

  return (
    <TypingSheet title={t('cookbook.log')} unsaved={day !== settledDay} onClose={onClose}>
      <DateField
        label={t('cookbook.cookedOn')}
        placeholder={t('cookbook.cookedOn')}
        error={day === refusedDay ? t('cookbook.error-not-a-past-day') : undefined}
        value={day}
        onChange={setDay}
      />
      <Button label={t('cookbook.addToLog')} onPress={add} />
      <View>
        {[...new Set(entry.cookedAt)]
          .sort((a, b) => b - a)
          .map((time) => (
            <View key={time} style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}>
              <Icon name="checkmark-circle" color="good" />
              <AppText style={{ flex: 1 }}>{formatDate(language, time)}</AppText>
              <IconButton
                icon="trash-outline"
                size={20}
                color="secondary"
                label={t('cookbook.unlog', { date: formatDate(language, time) })}
                onPress={() => onEdit({ drop: { cookedAt: [time] } })}
              />
            </View>
          ))}
      </View>
    </TypingSheet>
  );
}
