import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tappable, type IconName } from '@/shared/components';
import { corners, palettes, SchemeContext, sizes, space } from '@/shared/design';
import { useText, type TextKey } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { TabBadge, useInboxBadge } from '@/widgets/inbox';

type Tab = { route: string; label: TextKey; icon: IconName; activeIcon: IconName };

export const TABS: Tab[] = [
  { route: 'index', label: 'common.tabHome', icon: 'home-outline', activeIcon: 'home' },
  { route: 'search', label: 'common.tabSearch', icon: 'search-outline', activeIcon: 'search' },
  {
    route: 'create',
    label: 'common.tabCreate',
    icon: 'add-circle-outline',
    activeIcon: 'add-circle',
  },
  {
    route: 'inbox',
    label: 'common.tabInbox',
    icon: 'chatbubble-outline',
    activeIcon: 'chatbubble',
  },
  { route: 'profile', label: 'common.tabProfile', icon: 'person-outline', activeIcon: 'person' },
];

/**
 * A tab that is opened from a post or a recipe lies on top of it, so that Back returns there. Any
 * other tab is the one that was left at the bottom of the stack, with its place.
 */
function depthAboveFirstTabs(stack?: {
  index: number;
  routes: readonly { name: string }[];
}): number {
  return stack ? stack.index - stack.routes.findIndex(({ name }) => name === '(tabs)') : 0;
}

export function TabPill({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useText();
  const inboxBadge = useInboxBadge();
  const activeRoute = state.routes[state.index]?.name;
  const pageScheme = use(SchemeContext);
  const scheme = activeRoute === 'index' ? 'dark' : pageScheme;

  function open(name: string): void {
    const depth = depthAboveFirstTabs(navigation.getParent()?.getState());
    if (depth > 0 && name !== activeRoute) {
      router.dismiss(depth);
      router.navigate(name === 'index' ? routes.home : `/${name}`);
      return;
    }
    const route = state.routes.find((candidate) => candidate.name === name);
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (name !== activeRoute) navigation.navigate(name, route?.params);
  }

  return (
    <SchemeContext value={scheme}>
      <View
        role="tablist"
        style={{
          position: 'absolute',
          bottom: insets.bottom + space.sm,
          alignSelf: 'center',
          flexDirection: 'row',
          height: sizes.tabBar,
          paddingHorizontal: space.md,
          borderRadius: corners.pill,
          borderWidth: 1,
          borderColor: palettes[scheme].border,
          backgroundColor: palettes[scheme].raised,
        }}
      >
        {TABS.map(({ route, label, icon, activeIcon }) => {
          const active = route === activeRoute;
          const badge = route === 'inbox' ? inboxBadge : null;
          return (
            <Tappable
              key={route}
              role="tab"
              label={badge ? t('notification.inboxUnread', { badge }) : t(label)}
              aria-selected={active}
              style={{ width: sizes.tabBar, alignItems: 'center', justifyContent: 'center' }}
              onPress={() => open(route)}
            >
              <Icon
                name={active ? activeIcon : icon}
                size={24}
                color={active ? 'text' : 'secondary'}
              />
              {badge !== null && <TabBadge text={badge} />}
            </Tappable>
          );
        })}
      </View>
    </SchemeContext>
  );
}
