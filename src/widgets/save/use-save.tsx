import { unsaving } from '@cooking/core/cookbook';
import { useState, type ReactNode } from 'react';
import {
  faceOfSavable,
  useCookbookActions,
  useFromCookbook,
  type Savable,
} from '@/entities/cookbook';
import { showToast, type IconName } from '@/shared/components';
import { deferred } from '@/shared/deferred';
import type { ColorName } from '@/shared/design';
import { useText } from '@/shared/i18n';

const OrganiseSheet = deferred('OrganiseSheet');

type SaveControl = {
  saved: boolean;
  button: {
    icon: IconName;
    color: ColorName;
    label: string;
    onPress: () => void;
    onLongPress: () => void;
  };
  sheet: ReactNode;
};

/** One tap saves or unsaves, with Undo. The toast, or a long press, leads to my collections. */
export function useSave(subject: Savable): SaveControl {
  const t = useText();
  const { id, kind } = faceOfSavable(subject);
  const saved = useFromCookbook(({ items }) => items.get(id)?.saved === true);
  const { save, change, changeWithUndo } = useCookbookActions();
  // A recycled row gets another subject, so the sheet holds on to its own.
  const [organising, setOrganising] = useState<Savable | null>(null);
  const organise = (): void => setOrganising(subject);

  function toggle(): void {
    const removal = unsaving([id]);
    if (saved) return changeWithUndo(removal, t('cookbook.unsaved'));
    save(subject);
    showToast(
      t(kind === 'video' ? 'cookbook.savedVideo' : 'cookbook.saved'),
      { label: t('cookbook.organise'), onPress: organise },
      { label: t('common.undo'), onPress: () => change(...removal.changes) },
    );
  }

  return {
    saved,
    button: {
      icon: saved ? 'bookmark' : 'bookmark-outline',
      color: saved ? 'accent' : 'text',
      label: t(saved ? 'cookbook.unsave' : 'cookbook.save'),
      onPress: toggle,
      onLongPress: organise,
    },
    sheet: organising && <OrganiseSheet subject={organising} onClose={() => setOrganising(null)} />,
  };
}
