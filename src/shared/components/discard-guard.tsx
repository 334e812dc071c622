import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useText } from '../i18n';
import { ConfirmSheet } from './confirm-sheet';

/** Asks before a screen with unsaved typing is left. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      hint={t('common.discardHint')}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
