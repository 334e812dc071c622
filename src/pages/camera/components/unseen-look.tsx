import type { Look } from '@cooking/core/editing';
import type { ReactElement } from 'react';
import { UNSEEN_IN_VIEWFINDER } from '@/modules/camera';
import { AppText } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';

/** Names the chosen filter and effect where this device's viewfinder cannot show them. */
export function UnseenLook({ look }: { look: Look }): ReactElement | null {
  const t = useText();
  const unseen = UNSEEN_IN_VIEWFINDER.filter(
    (name) => name === look.filter || name === look.effect,
  );
  if (unseen.length === 0) return null;
  const names = unseen.map((name) => t(`create.look-${name}`)).join(' · ');
  return (
    <AppText variant="caption" align="center" style={{ paddingTop: space.sm }}>
      {t('create.shownNext', { names })}
    </AppText>
  );
}
