import type { TextDirection } from '@cooking/core/text';
import { createContext, memo, use, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { directionProps } from '../platform/direction';

const LayoutDirection = createContext<TextDirection>('ltr');

export function useLayoutDirection(): TextDirection {
  return use(LayoutDirection);
}

type DirectionViewProps = ViewProps & { direction: TextDirection };

// In a browser, drawing a view that has a direction redraws every view in it, memoised or not. The
// children therefore go round that view, through a context.
const Contents = createContext<ReactNode>(null);
const ShownContents = (): ReactNode => use(Contents);

const Frame = memo(function Frame({ direction, style, ...props }: DirectionViewProps) {
  const platformProps = directionProps(direction);
  return (
    <View {...props} {...platformProps} style={[platformProps.style, style]}>
      <ShownContents />
    </View>
  );
});

/** Lays its children out in one direction: the language's at the root, `ltr` for a timeline. */
export function DirectionView({ children, ...props }: DirectionViewProps): ReactElement {
  return (
    <LayoutDirection value={props.direction}>
      <Contents value={children}>
        <Frame {...props} />
      </Contents>
    </LayoutDirection>
  );
}
