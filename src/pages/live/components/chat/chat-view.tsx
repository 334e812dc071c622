import type { ChatLine, Live } from '@cooking/core/live';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useChat } from '@/entities/live';
import { useMyId } from '@/entities/session';
import { sizes, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { ChatRow } from './chat-row';
import { FloatingReactions } from './floating-reactions';
import { GiftAlert } from './gift-line';
import { LineMenu } from './line-menu';

export function ChatView({ live }: { live: Live }): ReactElement {
  const t = useText();
  const myId = useMyId();
  const { lines, reactions } = useChat(live.id);
  const [chosen, setChosen] = useState<ChatLine | null>(null);
  const list = useRef<ScrollView>(null);
  const reading = useRef({ offset: 0, isFollowing: true });

  // It follows new lines unless the reader has scrolled back.
  function noteScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const { offset, isFollowing } = reading.current;
    const isAtEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < sizes.touch;
    reading.current = {
      offset: contentOffset.y,
      isFollowing: isAtEnd || (isFollowing && contentOffset.y >= offset),
    };
  }

  return (
    <View style={styles.area}>
      <GiftAlert line={lines.findLast(({ kind }) => kind === 'gift')} />
      <ScrollView
        ref={list}
        role="log"
        aria-label={t('live.chat')}
        tabIndex={0}
        style={styles.list}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
        onContentSizeChange={() => {
          if (reading.current.isFollowing) list.current?.scrollToEnd({ animated: false });
        }}
      >
        {lines.map((line) => (
          <ChatRow key={line.id} line={line} onChoose={line.authorId === myId ? null : setChosen} />
        ))}
      </ScrollView>
      <FloatingReactions reactions={reactions} />
      {chosen && <LineMenu live={live} line={chosen} onClose={() => setChosen(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'flex-end', gap: space.xs, pointerEvents: 'box-none' },
  list: { flexGrow: 0, width: '82%', maxHeight: 5.5 * sizes.touch },
});
