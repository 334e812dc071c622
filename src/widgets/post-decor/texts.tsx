import { TEXT_PLACES, type PostText } from '@cooking/core/post';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components';
import { stage } from '@/shared/design';

/** Sizes are shares of the picture's width, so lines break alike on every screen. */
export function Texts({ texts, width }: { texts: PostText[]; width: number }): ReactElement {
  return (
    <>
      {TEXT_PLACES.map((place) => (
        <View key={place} style={[styles.column, styles[place], { gap: width * 0.01 }]}>
          {texts
            .filter((text) => text.place === place)
            .map(({ text, span }, index) => {
              const size = width * (span ? 0.045 : 0.06);
              return (
                <AppText
                  key={index}
                  align="center"
                  weight={span ? 'SemiBold' : 'Bold'}
                  allowFontScaling={false}
                  style={[
                    span ? styles.caption : styles.title,
                    { fontSize: size, lineHeight: size * 1.4 },
                    {
                      paddingHorizontal: size / 2,
                      paddingVertical: size / 6,
                      borderRadius: size / 2,
                    },
                  ]}
                >
                  {text}
                </AppText>
              );
            })}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // The margins keep text clear of a feed's top bar, buttons and caption.
  column: { position: 'absolute', start: '14%', end: '14%', alignItems: 'center' },
  top: { top: '21%' },
  middle: { top: '40%' },
  bottom: { bottom: '37%' },
  title: { overflow: 'hidden', color: stage.backdrop, backgroundColor: stage.text },
  caption: { overflow: 'hidden', color: stage.text, backgroundColor: stage.scrim },
});
