import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

export type FillingImageProps = {
  url: string;
  fit: ImageContentFit;
  onLoad?: () => void;
  onError: () => void;
};

/** Fills its parent, and says nothing to a screen reader. */
export function FillingImage({ url, fit, onLoad, onError }: FillingImageProps): ReactElement {
  return (
    <Image
      source={url}
      recyclingKey={url}
      contentFit={fit}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
