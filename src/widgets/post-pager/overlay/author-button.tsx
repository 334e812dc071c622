import type { Person } from '@cooking/core/profile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, stage } from '@/shared/design';
import { routes } from '@/shared/navigation';
import { Avatar } from '@/widgets/picture';
import { RailButton } from '@/widgets/video-controls';

export function AuthorButton({ author }: { author: Person }): ReactElement {
  return (
    <RailButton
      role="link"
      label={author.displayName}
      onPress={() => router.push(routes.person(author.id))}
    >
      <View style={{ borderWidth: 2, borderRadius: corners.pill, borderColor: stage.text }}>
        <Avatar person={author} size={36} />
      </View>
    </RailButton>
  );
}
