import type { Timer } from '@cooking/core/timer';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow, useRinging, useTimers } from '@/entities/timer';
import { useNotificationPermission } from '@/modules/local-notifications';
import { AppText, Icon, Tappable } from '@/shared/components';
import { corners, palettes, SchemeContext, sizes, space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { timerStatus } from './timer-status';
import { showTimers } from './timers-sheet-store';

export function TimerStrip(): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const { timers } = useTimers();
  const now = useNow();
  const denied = useNotificationPermission() === 'denied';
  useRinging(timers, now);

  return (
    <SchemeContext value="dark">
      <StatusBar style="light" />
      <View
        role="region"
        aria-label={t('recipe.timers')}
        style={{ paddingTop: insets.top, backgroundColor: stage.backdrop }}
      >
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.md }}
        >
          {timers.map((timer) => (
            <Countdown key={timer.id} timer={timer} now={now} />
          ))}
        </ScrollView>
        {denied && (
          <AppText variant="caption" color="caution" style={styles.warning}>
            {t('recipe.alertsOffShort')}
          </AppText>
        )}
      </View>
    </SchemeContext>
  );
}

function Countdown({ timer, now }: { timer: Timer; now: number }): ReactElement {
  const { state, icon, text } = timerStatus(useText(), timer, now);
  const done = state === 'done';
  const color = done ? 'onAction' : 'text';
  return (
    <Tappable
      label={`${timer.name}, ${text}`}
      aria-live={done ? 'assertive' : 'off'}
      style={{ minHeight: sizes.touch, justifyContent: 'center' }}
      onPress={() => showTimers(timer.recipe)}
    >
      <View style={[styles.pill, { backgroundColor: palettes.dark[done ? 'action' : 'chip'] }]}>
        <Icon name={icon} size={16} color={done ? color : 'accent'} />
        <AppText variant="small" color={color} numberOfLines={1} style={{ maxWidth: 140 }}>
          {timer.name}
        </AppText>
        <AppText variant="label" color={color} style={{ fontVariant: ['tabular-nums'] }}>
          {text}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.pill,
  },
  warning: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
