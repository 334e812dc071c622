import { paused, resumed, withExtraMinute, type Timer } from '@cooking/core/timer';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { changeTimer, removeTimer, useNow } from '@/entities/timer';
import { AppText, Chip, Icon, IconButton, Tappable } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { formatDuration, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { timerStatus } from './timer-status';
import { hideTimers } from './timers-sheet-store';

const row = { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touch } as const;

export function TimerRow({ timer }: { timer: Timer }): ReactElement {
  const t = useText();
  const colors = useColors();
  const { state, text } = timerStatus(t, timer, useNow());
  const { name, recipe } = timer;

  return (
    <View
      role="group"
      aria-label={name}
      style={{
        paddingStart: space.lg,
        paddingEnd: space.xs,
        paddingBottom: space.xs,
        borderRadius: corners.card,
        borderWidth: 1,
        borderColor: state === 'done' ? colors.accent : colors.border,
      }}
    >
      <View style={[row, { gap: space.md, justifyContent: 'space-between' }]}>
        <AppText
          variant="strong"
          numberOfLines={2}
          style={{ flexShrink: 0, maxWidth: recipe ? '55%' : '100%' }}
        >
          {name}
        </AppText>
        {recipe && (
          <Tappable
            role="link"
            label={recipe.title}
            style={[row, { flexShrink: 1, paddingEnd: space.md }]}
            onPress={() => {
              hideTimers();
              router.navigate(routes.cookMode(recipe.id));
            }}
          >
            <AppText variant="small" color="secondary" numberOfLines={1} style={{ flexShrink: 1 }}>
              {recipe.title}
            </AppText>
            <Icon name="chevron-forward" size={16} color="secondary" />
          </Tappable>
        )}
      </View>
      <View style={[row, { flexWrap: 'wrap', justifyContent: 'flex-end' }]}>
        <AppText
          variant="title"
          color={state === 'running' ? 'text' : state === 'done' ? 'action' : 'secondary'}
          style={{ flexGrow: 1, fontVariant: ['tabular-nums'] }}
        >
          {text}
        </AppText>
        <View style={row}>
          <Chip
            icon="add"
            label={formatDuration(t, 60)}
            aria-label={t('recipe.addMinute')}
            onPress={() => changeTimer(timer, withExtraMinute)}
          />
          {state !== 'done' && (
            <IconButton
              icon={state === 'paused' ? 'play' : 'pause'}
              label={t(state === 'paused' ? 'recipe.resume' : 'recipe.pause')}
              onPress={() => changeTimer(timer, state === 'paused' ? resumed : paused)}
            />
          )}
          <IconButton
            icon={state === 'done' ? 'checkmark' : 'trash-outline'}
            label={t(state === 'done' ? 'common.done' : 'common.remove')}
            onPress={() => removeTimer(timer.id)}
          />
        </View>
      </View>
    </View>
  );
}
