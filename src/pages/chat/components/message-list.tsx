import type { ChatLine } from '@cooking/core/message';
import type { Person } from '@cooking/core/profile';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { useChat, type Older } from '@/entities/message';
import { useInView } from '@/modules/video';
import {
  Button,
  ErrorText,
  Notice,
  QueryState,
  RowsSkeleton,
  Sheet,
  shownData,
} from '@/shared/components';
import { corners, space } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { Picture } from '@/widgets/picture';
import { MessageRow } from './message-row';

const HOLD_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function MessageList({ friend }: { friend: Person }): ReactElement {
  const t = useText();
  const chat = useChat(friend.id, useInView());
  const { older } = chat;
  const lines = shownData(chat);
  const list = useRef<FlatList<ChatLine>>(null);
  const [photoPath, setPhotoPath] = useState<string | null>(null);

  const justWrittenId = lines?.[0]?.mark === 'sending' ? lines[0].id : null;
  useEffect(() => {
    if (justWrittenId) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWrittenId]);

  if (!lines?.length) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        {lines ? (
          <Notice
            icon="chatbubbles-outline"
            title={t('message.empty')}
            hint={t('message.private')}
          />
        ) : (
          <QueryState query={chat} skeleton={<RowsSkeleton />} />
        )}
      </ScrollView>
    );
  }
  return (
    <>
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        data={lines}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={HOLD_PLACE}
        contentContainerStyle={{ padding: space.md }}
        onEndReached={() => older && !older.loading && !older.error && older.load()}
        onEndReachedThreshold={0.5}
        ListFooterComponent={older && <OlderButton {...older} />}
        renderItem={({ item }) => (
          <MessageRow line={item} friendName={friend.displayName} onOpenPhoto={setPhotoPath} />
        )}
      />
      {photoPath !== null && (
        <Sheet title={t('message.photo')} onClose={() => setPhotoPath(null)}>
          <Picture
            path={photoPath}
            fit="contain"
            style={{ aspectRatio: 3 / 4, borderRadius: corners.card }}
          />
        </Sheet>
      )}
    </>
  );
}

function OlderButton({ load, loading, error }: Older): ReactElement {
  const t = useText();
  return (
    <View style={{ alignItems: 'center' }}>
      {error ? <ErrorText>{describeError(t, error)}</ErrorText> : null}
      <Button compact look="plain" busy={loading} label={t('message.older')} onPress={load} />
    </View>
  );
}
