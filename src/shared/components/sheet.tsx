import type { ReactElement, ReactNode } from 'react';
import { deferred } from '../deferred';

export type SheetProps = {
  title: string;
  onClose: () => void;
  /** A share of the window's height, for a sheet that brings its own list. Otherwise it fits. */
  heightShare?: number;
  actions?: ReactNode;
  children: ReactNode;
};

// The gesture and animation libraries are a fifth of the web app, and no first screen needs them.
const DraggableSheet = deferred('DraggableSheet');

/** Open for as long as it is mounted. A sheet over a sheet must be rendered inside the first. */
export function Sheet(props: SheetProps): ReactElement {
  return <DraggableSheet {...props} />;
}
