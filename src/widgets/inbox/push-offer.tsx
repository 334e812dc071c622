import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { reportFault } from '@/modules/crash-reports';
import { localNotifications, useNotificationPermission } from '@/modules/local-notifications';
import { pushGateway } from '@/modules/push';
import { AppText, Button } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';

type PushOfferProps = {
  /** Also speaks to someone who has refused. */
  evenIfDenied?: boolean;
  style?: ViewStyle;
};

export function PushOffer({ evenIfDenied = false, style }: PushOfferProps): ReactElement | null {
  const t = useText();
  const colors = useColors();
  const permission = useNotificationPermission();
  const denied = evenIfDenied && permission === 'denied';
  if (permission !== 'unasked' && !denied) return null;
  const allow = denied ? localNotifications.openSettings : pushGateway.register;
  return (
    <View
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
        { borderRadius: corners.card, backgroundColor: colors.chip },
        style,
      ]}
    >
      <AppText variant="small" style={{ flex: 1 }}>
        {t(denied ? 'notification.pushDenied' : 'notification.pushOffer')}
      </AppText>
      {allow && (
        <Button
          compact
          label={t('notification.turnOn')}
          onPress={() => allow().catch(reportFault)}
        />
      )}
    </View>
  );
}
