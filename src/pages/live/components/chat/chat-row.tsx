import type { ChatLine } from '@cooking/core/live';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Tappable } from '@/shared/components';
import { space } from '@/shared/design';
import { formatHandle, useText } from '@/shared/i18n';
import { Plate } from '../room/plate';
import { wordsOfGift } from './gift-line';

type ChatRowProps = { line: ChatLine; onChoose: ((line: ChatLine) => void) | null };

export const ChatRow = memo(function ChatRow({ line, onChoose }: ChatRowProps): ReactElement {
  const t = useText();
  const handle = formatHandle(line.handle);
  const isGift = line.kind === 'gift';
  // A line cannot be made to fill the screen with blank ones.
  const words = isGift ? wordsOfGift(t, line) : line.body.replace(/\s+/g, ' ');
  const plate = (
    <Plate style={styles.plate}>
      <AppText variant="label">{handle}</AppText>
      <AppText variant="small" color={isGift ? 'caution' : 'text'} style={{ flexShrink: 1 }}>
        {words}
      </AppText>
    </Plate>
  );
  if (!onChoose) return <View style={styles.row}>{plate}</View>;
  return (
    <Tappable label={`${handle} ${words}`} style={styles.row} onPress={() => onChoose(line)}>
      {plate}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: space.xs },
  plate: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
