import type { ReactElement } from 'react';
import { usePresenceHidden } from '@/entities/presence';
import { SwitchRow } from '@/shared/components/switch-row';
import { useText } from '@/shared/i18n';

/** While the choice is unknown it reads "on", so that nobody takes themselves for hidden. */
export function PresenceSwitch(): ReactElement {
  const t = useText();
  const [hidden, setHidden] = usePresenceHidden();
  return (
    <SwitchRow
      label={t('presence.show')}
      hint={t('presence.showHint')}
      on={!hidden}
      onChange={(on) => setHidden(!on)}
    />
  );
}
