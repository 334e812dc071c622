import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  Modal,
  PanResponder,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderHandlers,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DirectionView, IconButton, ToastHost } from '@/shared/components';
import { corners, sizes, space, stage, useColors } from '@/shared/design';
import { useLanguageDirection, useText } from '@/shared/i18n';
import { animatesNatively, useReducedMotion } from '@/shared/platform/feel';
import { KeyboardAvoidingView } from '@/shared/platform/keyboard';
import { RefusedChangeCard } from '@/widgets/refused-change';

const DRAG_TO_CLOSE = 96;
const FLICK_TO_CLOSE = 0.8;
const SETTLE = {
  toValue: 0,
  duration: 220,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: animatesNatively,
};
const LEAVE = { duration: 160, easing: Easing.in(Easing.quad), useNativeDriver: animatesNatively };

type KeyboardSheetProps = {
  label: string;
  /** With it, what lies above the sheet stays bright. Without it, the sheet fits its content. */
  heightShare?: number;
  onClose: () => void;
  children: ReactNode;
};

type Controls = { close: () => void; dragHandlers: GestureResponderHandlers };

const ControlsContext = createContext<Controls | null>(null);

/** A sheet that stands on the keyboard and gives up height for it, so its last row is never covered. */
export function KeyboardSheet(props: KeyboardSheetProps): ReactElement {
  const { label, heightShare, onClose, children } = props;
  const colors = useColors();
  const direction = useLanguageDirection();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const stayStill = useReducedMotion();
  // A browser shrinks the window for its keyboard, and the sheet should then fill what is left.
  const [tallest, setTallest] = useState(window.height);
  if (window.height > tallest) setTallest(window.height);
  const [drop] = useState(() => new Animated.Value(stayStill ? 0 : window.height / 2));

  useEffect(() => Animated.timing(drop, SETTLE).start(), [drop]);
  const controls = useMemo((): Controls => {
    function close(): void {
      if (stayStill) return onClose();
      const leaving = Animated.timing(drop, { ...LEAVE, toValue: tallest });
      leaving.start(({ finished }) => finished && onClose());
    }
    const settle = (): void => Animated.timing(drop, SETTLE).start();
    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, { dy }) => drop.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_, { dy, vy }) =>
        dy > DRAG_TO_CLOSE || vy > FLICK_TO_CLOSE ? close() : settle(),
      onPanResponderTerminate: settle,
    });
    return { close, dragHandlers: panHandlers };
  }, [drop, onClose, stayStill, tallest]);

  const panel = {
    height: heightShare && tallest * heightShare,
    paddingBottom: insets.bottom,
    backgroundColor: colors.raised,
    boxShadow: `0 0 0 1px ${colors.border}`,
    transform: [{ translateY: drop }],
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={controls.close}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={{
          flex: 1,
          overflow: 'hidden',
          backgroundColor: heightShare ? stage.clear : stage.scrim,
        }}
      >
        <DirectionView direction={direction} style={styles.column}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={{ flex: 1, minHeight: insets.top + space.sm, outlineWidth: 0 }}
            onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : controls.close())}
          />
          <Animated.View style={[styles.panel, panel]}>
            <ControlsContext value={controls}>{children}</ControlsContext>
          </Animated.View>
          {/* The sheet covers the app's own card. */}
          <View style={styles.overList}>
            <RefusedChangeCard />
          </View>
          <ToastHost />
        </DirectionView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The grip and the title row. Dragging them down closes the sheet. */
export function SheetTop({ children }: { children: ReactNode }): ReactElement {
  const { fieldBorder } = useColors();
  return (
    <View {...use(ControlsContext)?.dragHandlers}>
      <View style={[styles.grip, { backgroundColor: fieldBorder }]} />
      <View style={styles.header}>{children}</View>
    </View>
  );
}

export function SheetCloseButton(): ReactElement {
  const t = useText();
  const close = use(ControlsContext)?.close;
  return <IconButton icon="close" color="secondary" label={t('common.close')} onPress={close} />;
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  overList: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    bottom: sizes.touch,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
  grip: {
    width: 36,
    height: 4,
    marginTop: space.sm,
    alignSelf: 'center',
    borderRadius: corners.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
});
