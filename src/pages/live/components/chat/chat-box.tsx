import { chatTextSchema, type Live } from '@cooking/core/live';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsMuted, useSay } from '@/entities/live';
import { useMyId } from '@/entities/session';
import { BareInput, DiscardGuard, ErrorText, IconButton } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';
import { describeCode, describeError, useText } from '@/shared/i18n';
import { Plate } from '../room/plate';
import { ReactionBar } from './reaction-bar';

type ChatBoxProps = { live: Live; isConnected: boolean; children: ReactNode };

export function ChatBox({ live, isConnected, children }: ChatBoxProps): ReactElement {
  const t = useText();
  const myId = useMyId();
  const colors = useColors();
  const isMuted = useIsMuted(live.id, myId);
  const sayIfAllowed = useSay(live.id);
  const say = isConnected && !isMuted ? sayIfAllowed : null;
  const [typed, setTyped] = useState('');
  const [sending, setSending] = useState<string | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const { data: words, error } = chatTextSchema.safeParse(typed);
  const canSend = say !== null && words !== undefined && typed !== sending;

  // The words stay in the box until the server has taken them.
  function send(): void {
    if (!canSend) return;
    setSending(typed);
    setFailure(null);
    const dropSent = (now: string): string =>
      now.startsWith(typed) ? now.slice(typed.length) : now;
    say('text', words)
      .then(() => setTyped(dropSent), setFailure)
      .finally(() => setSending(null));
  }

  function describeFault(): string | null {
    if (isMuted) return t('live.youAreMuted');
    if (error?.issues[0] && typed.trim() !== '') return describeCode(t, error.issues[0].message);
    return failure ? describeError(t, failure) : null;
  }
  const fault = describeFault();

  return (
    <>
      {live.hostId !== myId && <ReactionBar say={say} />}
      {fault !== null && (
        <Plate style={{ backgroundColor: colors.errorTint }}>
          <ErrorText>{fault}</ErrorText>
        </Plate>
      )}
      <View style={{ flexDirection: 'row', gap: space.sm }}>
        <BareInput
          aria-label={t('live.say')}
          placeholder={t('live.say')}
          enterKeyHint="send"
          blurOnSubmit={false}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={send}
          style={[styles.input, { backgroundColor: colors.raised }]}
        />
        <IconButton
          icon="arrow-up"
          label={t('message.send')}
          color={canSend ? 'onAction' : 'text'}
          disabled={!canSend}
          style={{ backgroundColor: canSend ? colors.action : colors.raised }}
          onPress={send}
        />
        {children}
      </View>
      {live.hostId !== myId && <DiscardGuard unsaved={canSend} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    borderRadius: corners.pill,
  },
});
