import { THEME_CHOICES } from '@cooking/core/account';
import { LANGUAGE_NAMES, LANGUAGES } from '@cooking/core/language';
import { VISIBILITIES } from '@cooking/core/visibility';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount, useChangeSettings } from '@/entities/account';
import { ChoiceChips, MenuRow, Screen, ScreenBody, ScreenHeader } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { usePreferences } from '@/shared/store/preferences-store';
import { DownloadDataRow, SignOutRow } from '@/widgets/leaving';
import { PresenceSwitch } from '@/widgets/presence';
import { LinkRow } from '../components/link-row';
import { NearbySwitch } from '../components/nearby-switch';
import { SettingsGroup } from '../components/settings-group';
import { VideoCacheRow } from '../components/video-cache-row';

export function SettingsScreen(): ReactElement {
  const t = useText();
  const preferences = usePreferences();
  const changeSettings = useChangeSettings();
  const account = useAccount().data;

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenBody>
        <SettingsGroup title={t('settings.appearance')}>
          <ChoiceChips
            label={t('settings.language')}
            choices={LANGUAGES}
            nameOf={(language) => LANGUAGE_NAMES[language]}
            value={preferences.language}
            onChange={(language) => changeSettings({ language })}
          />
          <ChoiceChips
            label={t('settings.theme')}
            choices={THEME_CHOICES}
            nameOf={(theme) => t(`settings.${theme}`)}
            value={preferences.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.privacy')}>
          {account && (
            <ChoiceChips
              label={t('settings.audience')}
              choices={VISIBILITIES}
              nameOf={(audience) => t(`comment.audience-${audience}`)}
              value={account.defaultVisibility}
              onChange={(defaultVisibility) => changeSettings({ defaultVisibility })}
            />
          )}
          <View style={{ gap: space.lg, paddingVertical: space.sm }}>
            <PresenceSwitch />
            <NearbySwitch />
          </View>
          <LinkRow
            icon="shield-checkmark-outline"
            label={t('comment.settings')}
            route={routes.commentSettings}
          />
          <LinkRow icon="ban-outline" label={t('profile.blockedPeople')} route={routes.blocked} />
        </SettingsGroup>
        <SettingsGroup title={t('settings.tastes')}>
          <LinkRow
            icon="restaurant-outline"
            label={t('settings.interests')}
            route={routes.interests}
          />
          <LinkRow
            icon="alert-circle-outline"
            label={t('search.avoidList')}
            route={routes.avoidList}
          />
        </SettingsGroup>
        <SettingsGroup title={t('settings.activity')}>
          <LinkRow
            icon="notifications-outline"
            label={t('notification.title')}
            route={routes.notificationSettings}
          />
          <LinkRow icon="heart-outline" label={t('reaction.liked')} route={routes.liked} />
          <LinkRow icon="help-circle-outline" label={t('comment.queue')} route={routes.questions} />
        </SettingsGroup>
        <SettingsGroup title={t('settings.data')}>
          <VideoCacheRow />
          <DownloadDataRow />
        </SettingsGroup>
        <SettingsGroup title={t('settings.account')}>
          <SignOutRow />
          <MenuRow
            danger
            icon="trash-outline"
            label={t('settings.deleteAccount')}
            onPress={() => router.push(routes.deleteAccount)}
          />
        </SettingsGroup>
      </ScreenBody>
    </Screen>
  );
}
