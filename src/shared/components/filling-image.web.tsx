import type { ReactElement } from 'react';
import type { FillingImageProps } from './filling-image';

/** A browser caches and decodes by itself, and expo-image renders several times for each picture. */
export function FillingImage({ url, fit, onLoad, onError }: FillingImageProps): ReactElement {
  return (
    <img
      // A reused element would show its old picture until the new one has loaded.
      key={url}
      src={url}
      alt=""
      loading="lazy"
      decoding="async"
      draggable={false}
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit }}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
