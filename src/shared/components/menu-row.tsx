import type { ReactElement, ReactNode } from 'react';
import { sizes, space } from '../design';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

type MenuRowProps = Omit<TappableProps, 'children' | 'style'> & {
  icon: IconName;
  danger?: boolean;
  end?: ReactNode;
};

export function MenuRow({ icon, danger = false, end, ...props }: MenuRowProps): ReactElement {
  const color = danger ? 'error' : 'text';
  return (
    <Tappable
      {...props}
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: sizes.touch }}
    >
      <Icon name={icon} color={color} />
      <AppText color={color} style={{ flex: 1 }}>
        {props.label}
      </AppText>
      {end}
    </Tappable>
  );
}
