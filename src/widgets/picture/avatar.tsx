import type { Person } from '@cooking/core/profile';
import type { ReactElement } from 'react';
import { AppText } from '@/shared/components';
import { corners, sizes } from '@/shared/design';
import { Picture } from './picture';

type AvatarProps = {
  person: Pick<Person, 'displayName' | 'avatarPath'>;
  size?: number;
  uri?: string | null;
};

export function Avatar({ person, size = sizes.touch, uri }: AvatarProps): ReactElement {
  const [initial = ''] = person.displayName;
  return (
    <Picture
      path={person.avatarPath}
      uri={uri}
      style={{ width: size, height: size, borderRadius: corners.pill }}
      fallback={
        <AppText
          weight="Bold"
          color="action"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
        >
          {initial.toUpperCase()}
        </AppText>
      }
    />
  );
}
