import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { wishCommentsOn } from '@/entities/comment';
import { MenuRow, Sheet, type IconName } from '@/shared/components';
import { useText, type TextKey } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

type ThreadMenuProps = { postId: string; isOn: boolean; onSelect: () => void; onClose: () => void };

export function ThreadMenu({ postId, isOn, onSelect, onClose }: ThreadMenuProps): ReactElement {
  const t = useText();
  const rows: [IconName, TextKey, () => void][] = [
    ['checkmark-circle-outline', 'comment.select', onSelect],
    ['help-circle-outline', 'comment.queue', () => router.push(routes.questions)],
    ['shield-checkmark-outline', 'comment.settings', () => router.push(routes.commentSettings)],
    [
      isOn ? 'lock-closed-outline' : 'lock-open-outline',
      isOn ? 'comment.turnOff' : 'comment.turnOn',
      () => wishCommentsOn(postId, !isOn),
    ],
  ];
  return (
    <Sheet title={t('comment.manage')} onClose={onClose}>
      {rows.map(([icon, name, act]) => (
        <MenuRow
          key={name}
          icon={icon}
          label={t(name)}
          onPress={() => {
            onClose();
            act();
          }}
        />
      ))}
    </Sheet>
  );
}
