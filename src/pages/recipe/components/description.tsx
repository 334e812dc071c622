import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Button, Paragraphs } from '@/shared/components';
import { useText } from '@/shared/i18n';

const SHORT = { characters: 200, lines: 3 };

/** A long story is folded, so that the ingredients stay near the top. */
export function Description({ text }: { text: string }): ReactElement {
  const t = useText();
  const [unfolded, setUnfolded] = useState(false);
  const isShort = text.length <= SHORT.characters && text.split('\n').length <= SHORT.lines;
  if (isShort || unfolded) return <Paragraphs text={text} color="secondary" />;
  return (
    <View>
      <AppText color="secondary" align="own" numberOfLines={SHORT.lines}>
        {text}
      </AppText>
      <Button
        compact
        look="plain"
        label={t('recipe.readMore')}
        style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
        onPress={() => setUnfolded(true)}
      />
    </View>
  );
}
