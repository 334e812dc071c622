import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { goBack } from '@/shared/navigation';
import { glyphShadow } from '@/shared/platform/over-video';
import { Stage } from '@/widgets/post-pager';
import { CookPosts } from '../components/cook-posts';
import { OnePost } from '../components/one-post';

export function PostScreen(): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  const { id, among } = useLocalSearchParams<{ id: string; among?: string }>();
  return (
    <Stage
      footClearance={insets.bottom + space.md}
      topBar={
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          style={[glyphShadow, { marginStart: space.xs }]}
          onPress={goBack}
        />
      }
    >
      {among ? <CookPosts cookId={among} startId={id} /> : <OnePost id={id} />}
    </Stage>
  );
}
