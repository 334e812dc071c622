import { Platform, type ViewStyle } from 'react-native';
import { stage } from '../design';

/** A shadow in the shape of a view's icons and text, which keeps them legible on a bright video. */
export const glyphShadow: ViewStyle =
  Platform.OS === 'ios'
    ? {
        shadowColor: stage.backdrop,
        shadowOpacity: 0.8,
        shadowRadius: 1.5,
        shadowOffset: { width: 0, height: 0.5 },
      }
    : { filter: `drop-shadow(0px 0px 1px ${stage.scrim}) drop-shadow(0px 1px 2px ${stage.scrim})` };
