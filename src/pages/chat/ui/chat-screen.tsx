import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'react-native';
import {
  AppText,
  Notice,
  QueryState,
  RowsSkeleton,
  Screen,
  ScreenHeader,
} from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { goBack } from '@/shared/navigation';
import { KeyboardAvoidingView } from '@/shared/platform/keyboard';
import { ChatHeader } from '../components/chat-header';
import { Composer } from '../components/composer';
import { MessageList } from '../components/message-list';
import { usePartner, type Partner } from '../hooks/use-partner';

export function ChatScreen(): ReactElement {
  const t = useText();
  const { friendId } = useLocalSearchParams<{ friendId: string }>();
  const partner = usePartner(friendId);
  if (partner.data) return <OpenChat key={friendId} {...partner.data} />;
  return (
    <Screen>
      <ScreenHeader title={t('notification.tab-messages')} />
      {partner.closed ? (
        <Notice
          icon="lock-closed-outline"
          title={t('message.closed')}
          hint={t('message.closedHint')}
          action={{ label: t('common.close'), onPress: goBack }}
        />
      ) : (
        <QueryState query={partner} skeleton={<RowsSkeleton />} />
      )}
    </Screen>
  );
}

function OpenChat({ person, isFriend }: Partner): ReactElement {
  const t = useText();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={{ flex: 1 }}
      >
        <ChatHeader person={person} isFriend={isFriend} />
        <MessageList friend={person} />
        <View style={{ paddingBottom: bottom }}>
          {isFriend ? (
            <Composer friend={person} />
          ) : (
            <AppText variant="small" color="secondary" align="center" style={{ padding: space.lg }}>
              {t('message.error-thread-closed')}
            </AppText>
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
