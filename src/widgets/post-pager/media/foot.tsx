import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { space, stage } from '@/shared/design';
import { FootClearance } from '../pager/stage';

/** The shaded strip under a post's words, with the controls of its video or photos. */
export function Foot({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View style={{ paddingBottom: use(FootClearance), backgroundColor: stage.scrim }}>
      {children || <View style={{ height: space.sm }} />}
    </View>
  );
}
