import { TOPICS } from '@cooking/core/notification';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSilences } from '@/entities/notification';
import {
  AppText,
  QueryView,
  RowsSkeleton,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '@/shared/components';
import { SwitchRow } from '@/shared/components/switch-row';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { PushOffer } from '@/widgets/inbox';

export function NotificationSettingsScreen(): ReactElement {
  const t = useText();
  const silences = useSilences();
  return (
    <Screen>
      <ScreenHeader title={t('notification.title')} />
      <QueryView query={silences} skeleton={<RowsSkeleton />}>
        {() => (
          <ScreenBody>
            <PushOffer evenIfDenied />
            <View style={{ gap: space.sm }}>
              {TOPICS.map((topic) => (
                <SwitchRow
                  key={topic}
                  label={t(`notification.topic-${topic}`)}
                  on={!silences.isSilent('offTopics', topic)}
                  onChange={(on) => silences.change({ list: 'offTopics', id: topic, silent: !on })}
                />
              ))}
            </View>
            <AppText variant="small" color="secondary">
              {t('notification.settingsHint')}
            </AppText>
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
