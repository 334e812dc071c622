import type { ImageContentFit } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useMediaUrl } from '@/entities/media';
import { Icon } from '@/shared/components';
import { FillingImage } from '@/shared/components/filling-image';
import { useColors } from '@/shared/design';

type PictureProps = {
  path: string | null;
  /** A file on this device to show instead, such as a photo just picked. */
  uri?: string | null;
  fit?: ImageContentFit;
  /** Shown when there is no picture, or it cannot be loaded. */
  fallback?: ReactNode;
  style: StyleProp<ViewStyle>;
};

/** Decoration to a screen reader: the control or text beside it names the subject. */
export function Picture({ path, uri, fit = 'cover', fallback, style }: PictureProps): ReactElement {
  const colors = useColors();
  const stored = useMediaUrl(path);
  const url = uri ?? stored;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const missing = url === null || url === failedUrl;
  return (
    <View
      aria-hidden
      style={[styles.frame, { backgroundColor: missing ? colors.tint : colors.chip }, style]}
    >
      {missing ? (
        (fallback ?? <Icon name="restaurant-outline" size={28} color="accent" />)
      ) : (
        <FillingImage url={url} fit={fit} onError={() => setFailedUrl(url)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
