import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, palettes, SchemeContext, sizes, space, stage, useChosenScheme } from '../design';
import { useLanguageDirection, useText } from '../i18n';
import { AppText } from './app-text';
import { DirectionView } from './direction-view';
import { IconButton } from './icon-button';
import type { SheetProps } from './sheet';
import { InsideSheet } from './text-field';
import { ToastHost } from './toast-host';

const TALLEST_SHARE = 0.88;
const RISE = { duration: 220 };

export function DraggableSheet({
  title,
  onClose,
  heightShare,
  actions,
  children,
}: SheetProps): ReactElement {
  const t = useText();
  const scheme = useChosenScheme();
  const direction = useLanguageDirection();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const colors = palettes[scheme];

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="heading" style={{ flex: 1, minWidth: 0 }}>
        {title}
      </AppText>
      {actions}
      <IconButton icon="close" color="secondary" label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <SchemeContext value={scheme}>
        <GestureHandlerRootView style={styles.scrim}>
          <DirectionView direction={direction} style={styles.column}>
            <Pressable accessible={false} tabIndex={-1} style={styles.outside} onPress={onClose} />
            <BottomSheet
              detached
              enablePanDownToClose
              accessible={false}
              accessibilityRole="none"
              accessibilityLabel={null}
              animationConfigs={RISE}
              enableDynamicSizing={heightShare === undefined}
              enableContentPanningGesture={heightShare === undefined}
              snapPoints={heightShare === undefined ? undefined : [height * heightShare]}
              maxDynamicContentSize={height * TALLEST_SHARE}
              topInset={insets.top}
              bottomInset={insets.bottom + space.sm}
              keyboardBlurBehavior="restore"
              backgroundComponent={null}
              handleComponent={Grip}
              style={[styles.card, { backgroundColor: colors.raised }]}
              onClose={onClose}
            >
              <InsideSheet value>
                {heightShare === undefined ? (
                  <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    {header}
                    <View style={styles.fitted}>{children}</View>
                  </BottomSheetScrollView>
                ) : (
                  // Until the sheet has measured itself, a list in it would draw all its rows.
                  <View style={{ flex: 1, maxHeight: height * heightShare }}>
                    {header}
                    {children}
                  </View>
                )}
              </InsideSheet>
            </BottomSheet>
            <ToastHost />
          </DirectionView>
        </GestureHandlerRootView>
      </SchemeContext>
    </Modal>
  );
}

function Grip(): ReactElement {
  const colors = palettes[useChosenScheme()];
  return (
    <View style={{ alignItems: 'center', paddingVertical: space.sm }}>
      <View
        style={{
          width: 36,
          height: 4,
          borderRadius: corners.pill,
          backgroundColor: colors.fieldBorder,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: stage.scrim },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  outside: { flex: 1, outlineWidth: 0 },
  card: { marginHorizontal: space.sm, borderRadius: corners.sheet, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.xl,
    paddingEnd: space.sm,
  },
  fitted: {
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
