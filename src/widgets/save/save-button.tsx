import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Savable } from '@/entities/cookbook';
import { Button, IconButton } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { useSave } from './use-save';

type SaveButtonProps = { subject: Savable; style?: StyleProp<ViewStyle> };

export function SaveButton({ subject, style }: SaveButtonProps): ReactElement {
  const { button, sheet } = useSave(subject);
  return (
    <>
      <IconButton {...button} style={style} />
      {sheet}
    </>
  );
}

/** For where saving is the main thing to do. */
export function LabelledSaveButton({ subject, style }: SaveButtonProps): ReactElement {
  const t = useText();
  const { saved, button, sheet } = useSave(subject);
  return (
    <>
      <Button
        compact
        look={saved ? 'tinted' : 'filled'}
        icon={button.icon}
        label={t(saved ? 'cookbook.saved' : 'common.save')}
        aria-label={button.label}
        style={style}
        onPress={button.onPress}
        onLongPress={button.onLongPress}
      />
      {sheet}
    </>
  );
}
