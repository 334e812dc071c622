import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button } from '@/shared/components';
import { space } from '@/shared/design';

type ResultsNoteProps = { text: string; action: { label: string; onPress: () => void } | null };

/** Says how the results differ from what was typed. */
export function ResultsNote({ text, action }: ResultsNoteProps): ReactElement {
  return (
    <View style={{ alignItems: 'flex-start', paddingHorizontal: space.lg, paddingTop: space.md }}>
      <AppText variant="strong">{text}</AppText>
      {action && (
        <Button
          {...action}
          compact
          look="plain"
          style={{ maxWidth: '100%', paddingHorizontal: 0 }}
        />
      )}
    </View>
  );
}
