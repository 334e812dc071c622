import { REACTION_EMOJI, type Reaction } from '@cooking/core/reaction';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useColors } from '@/shared/design';

/** Without U+FE0F, a system that also has a face as a black outline draws that. */
function inColour(reaction: Reaction): string {
  return REACTION_EMOJI[reaction].replace(/\ufe0f?$/, '\ufe0f');
}

/** In the system's font: the app's own has a plain heart that would win over the red one. */
export function Emoji({ of, size }: { of: Reaction[]; size: number }): ReactElement {
  const { text } = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: Math.round(size * 1.25), color: text }}
    >
      {of.map(inColour).join('')}
    </Text>
  );
}
