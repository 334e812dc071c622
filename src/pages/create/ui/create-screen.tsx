import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useBecomeCreator } from '@/entities/publishing';
import { Screen, ScreenHeader } from '@/shared/components';
import { space, useTabBarClearance } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { UploadCards } from '@/widgets/uploads';
import { DraftList } from '../components/draft-list';
import { Way } from '../components/way';

export function CreateScreen(): ReactElement {
  const t = useText();
  const paddingBottom = useTabBarClearance();
  useBecomeCreator();
  return (
    <Screen>
      <ScreenHeader title={t('common.tabCreate')} back={false} />
      <ScrollView contentContainerStyle={{ gap: space.xl, padding: space.lg, paddingBottom }}>
        <View style={{ gap: space.sm }}>
          <Way
            main
            icon="videocam"
            label={t('create.camera')}
            hint={t('create.cameraHint')}
            onPress={() => router.push(routes.camera())}
          />
          <Way
            icon="restaurant-outline"
            label={t('create.postRecipe')}
            hint={t('create.postRecipeHint')}
            onPress={() => router.push(routes.postRecipe)}
          />
          <Way
            icon="radio-outline"
            label={t('live.goLive')}
            hint={t('live.goLiveHint')}
            onPress={() => router.push(routes.goLive)}
          />
        </View>
        <UploadCards />
        <DraftList />
      </ScrollView>
    </Screen>
  );
}
