import { liveFormSchema, MAX_LIVE_TAGS, SEATS } from '@cooking/core/live';
import { VISIBILITIES } from '@cooking/core/visibility';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '@/entities/account';
import { useStartLive } from '@/entities/live';
import { useCamera } from '@/modules/live-transport';
import {
  AppText,
  Button,
  ChoiceChips,
  DiscardGuard,
  ErrorText,
  FormField,
  ScreenBody,
  ScreenFooter,
} from '@/shared/components';
import { corners, SchemeContext, space, stage } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { useOnline } from '@/shared/query';
import { CameraView, FlipButton } from '@/widgets/live-camera';

export function LiveForm(): ReactElement {
  const t = useText();
  const online = useOnline();
  const start = useStartLive();
  const liveId = start.data;
  // It is released before the live's own screen asks for it.
  const camera = useCamera(useIsFocused() && liveId === undefined);
  const usualVisibility = useAccount().data?.defaultVisibility ?? 'friends';
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(liveFormSchema),
    defaultValues: { title: '', tags: '', visibility: usualVisibility },
  });
  const { value: visibility, onChange } = useController({ control, name: 'visibility' }).field;

  useEffect(() => {
    if (liveId) router.replace(routes.live(liveId));
  }, [liveId]);

  return (
    <>
      <ScreenBody>
        <SchemeContext value="dark">
          <View style={styles.preview}>
            <CameraView camera={camera} />
            <View style={styles.flip}>
              <FlipButton camera={camera} />
            </View>
          </View>
        </SchemeContext>
        <FormField control={control} name="title" label={t('live.title')} />
        <FormField
          control={control}
          name="tags"
          label={t('live.tags')}
          hint={t('live.tagsHint', { limit: MAX_LIVE_TAGS })}
          autoCapitalize="none"
        />
        <ChoiceChips
          label={t('live.audience')}
          choices={VISIBILITIES}
          nameOf={(choice) => t(`cookbook.audience-${choice}`)}
          value={visibility}
          onChange={onChange}
        />
        <AppText variant="small" color="secondary">
          {t('live.seatsHint', { seats: SEATS })}
        </AppText>
      </ScreenBody>
      <ScreenFooter>
        {!online && <ErrorText>{t('live.offline')}</ErrorText>}
        {online && start.error && <ErrorText>{describeError(t, start.error)}</ErrorText>}
        <Button
          icon="radio"
          label={t('live.goLive')}
          disabled={!online || !camera.stream}
          busy={start.isPending}
          onPress={handleSubmit((details) => start.mutate(details))}
        />
      </ScreenFooter>
      <DiscardGuard unsaved={formState.isDirty && liveId === undefined} />
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 172,
    borderRadius: corners.card,
    overflow: 'hidden',
    backgroundColor: stage.backdrop,
  },
  flip: { position: 'absolute', bottom: space.sm, end: space.sm },
});
