import { useEffect, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { corners, palettes, SchemeContext, sizes, space, useTabBarClearance } from '../design';
import { hideToast, useToasts } from '../store/toast-store';
import { AppText } from './app-text';
import { Button } from './button';

export function ToastHost(): ReactElement | null {
  const id = useId();
  const clearance = useTabBarClearance();
  const toast = useToasts(({ toast, hosts }) => (hosts.at(-1) === id ? toast : null));

  useEffect(() => {
    useToasts.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () =>
      useToasts.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  if (!toast) return null;
  return (
    <SchemeContext value="dark">
      <View
        role="status"
        style={{
          position: 'absolute',
          start: space.lg,
          end: space.lg,
          bottom: clearance,
          minHeight: sizes.control,
          flexDirection: 'row',
          alignItems: 'center',
          paddingStart: space.lg,
          paddingEnd: space.sm,
          borderRadius: corners.card,
          backgroundColor: palettes.dark.chip,
        }}
      >
        <AppText variant="small" style={{ flex: 1, paddingVertical: space.sm }}>
          {toast.message}
        </AppText>
        {toast.actions.map(({ label, onPress }) => (
          <Button
            key={label}
            compact
            look="plain"
            label={label}
            style={{ paddingHorizontal: space.sm }}
            onPress={() => {
              hideToast();
              onPress();
            }}
          />
        ))}
      </View>
    </SchemeContext>
  );
}
