import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corners, sizes, space, useColors } from '../design';
import { useText } from '../i18n';
import { goBack } from '../navigation';
import { KeyboardAwareScrollView } from '../platform/keyboard';
import { AppText } from './app-text';
import { IconButton } from './icon-button';

export function Screen({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return <View style={{ flex: 1, backgroundColor: colors.page }}>{children}</View>;
}

/** The stone-grey band at the top of a page. */
export function Band({
  children,
  rounded = true,
}: {
  children: ReactNode;
  rounded?: boolean;
}): ReactElement {
  const colors = useColors();
  const radius = rounded ? corners.sheet : 0;
  return (
    <View
      style={{
        backgroundColor: colors.surface,
        borderBottomLeftRadius: radius,
        borderBottomRightRadius: radius,
      }}
    >
      {children}
    </View>
  );
}

type TitleRowProps = { title: string; back?: boolean; actions?: ReactNode };

// It stands still while someone types in a box below it.
const TitleRow = memo(function TitleRow({
  title,
  back = true,
  actions,
}: TitleRowProps): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: sizes.touch + 2 * space.sm,
        marginTop: insets.top,
        paddingStart: back ? space.xs : space.xl,
        paddingEnd: space.sm,
      }}
    >
      {back && <IconButton icon="chevron-back" label={t('common.back')} onPress={goBack} />}
      <AppText role="heading" variant="heading" numberOfLines={1} style={{ flex: 1 }}>
        {title}
      </AppText>
      {actions}
    </View>
  );
});

type ScreenHeaderProps = TitleRowProps & {
  /** False where the band goes on in the scrolling content. */
  rounded?: boolean;
  children?: ReactNode;
};

export function ScreenHeader({ rounded, children, ...titleRow }: ScreenHeaderProps): ReactElement {
  return (
    <Band rounded={rounded}>
      <TitleRow {...titleRow} />
      {children}
    </Band>
  );
}

/** A page of reading or fields that scrolls, and keeps the focused field above the keyboard. */
export function ScreenBody({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * space.huge}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: space.xl,
        padding: space.xl,
        paddingBottom: insets.bottom + space.xl,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Holds a page's main action in view below what scrolls. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        gap: space.sm,
        paddingHorizontal: space.xl,
        paddingTop: space.md,
        paddingBottom: insets.bottom + space.md,
        borderTopWidth: 1,
        borderTopColor: colors.border,
      }}
    >
      {children}
    </View>
  );
}
