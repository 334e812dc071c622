import { useEffect, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { deviceMediaStore } from '@/modules/media-store';
import { keepPhoto, pickPhoto } from '@/modules/photos';
import { Button, FieldFrame, IconButton } from '@/shared/components';
import { corners, space } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { Picture } from '@/widgets/picture';
import type { Form } from './types';

const LONGEST_SIDE = 1440;
const PREVIEW = { width: 120, height: 88, borderRadius: corners.field };

/** Removes from the device a photo that was picked in the form and never saved. */
export function dropPickedPhoto(path: string | null, storedPath: string | null): void {
  if (path !== null && path !== storedPath) deviceMediaStore.remove(path).catch(reportFault);
}

type PickedPhoto = { uri?: string; failure?: unknown };

/** Where this device keeps a photo that was picked in the form, or why it cannot be found. */
export function usePickedPhoto(path: string | null, storedPath: string | null): PickedPhoto {
  const [picked, setPicked] = useState<PickedPhoto & { path: string }>();
  useEffect(() => {
    if (path === null || path === storedPath) return;
    deviceMediaStore.getUrl(path).then(
      (uri) => setPicked({ path, uri }),
      (failure: unknown) => setPicked({ path, failure }),
    );
  }, [path, storedPath]);
  return picked?.path === path ? picked : {};
}

type PhotoFieldProps = { form: Form; storedPath: string | null };

export function PhotoField({ form, storedPath }: PhotoFieldProps): ReactElement {
  const { control } = form;
  const t = useText();
  const myId = useMyId();
  const { value: path, onChange } = useController({ control, name: 'photoPath' }).field;
  const picked = usePickedPhoto(path, storedPath);
  const [pickFailure, setFailure] = useState<unknown>(null);
  const failure = pickFailure ?? picked.failure;

  function replaceWith(next: string | null): void {
    setFailure(null);
    onChange(next);
    dropPickedPhoto(path, storedPath);
  }

  async function choose(): Promise<void> {
    const uri = await pickPhoto(LONGEST_SIDE);
    if (uri) replaceWith(await keepPhoto(myId, uri));
  }

  return (
    <FieldFrame label={t('recipe.photo')} error={failure ? describeError(t, failure) : undefined}>
      <View style={{ flexDirection: 'row', alignItems: 'center' }}>
        <Picture path={path === storedPath ? path : null} uri={picked.uri} style={PREVIEW} />
        <View style={{ flex: 1, alignItems: 'flex-start' }}>
          <Button
            compact
            look="plain"
            label={t(path === null ? 'recipe.addPhoto' : 'profile.changePhoto')}
            onPress={() => choose().catch(setFailure)}
          />
          {path !== null && (
            <Button
              compact
              look="plain"
              label={t('profile.removePhoto')}
              onPress={() => replaceWith(null)}
            />
          )}
        </View>
      </View>
      <ImportedPhotos form={form} />
    </FieldFrame>
  );
}

function ImportedPhotos({ form: { control, setValue } }: { form: Form }): ReactElement | null {
  const t = useText();
  const paths = useWatch({ control, name: 'morePhotoPaths' });
  if (!paths?.length) return null;
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }}>
      {paths.map((path, index) => (
        <View key={path} style={{ flexDirection: 'row', alignItems: 'center' }}>
          <Picture path={path} style={{ ...PREVIEW, width: PREVIEW.height }} />
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={`${t('common.remove')}: ${t('recipe.photoNumber', { number: index + 2 })}`}
            onPress={() =>
              setValue(
                'morePhotoPaths',
                paths.filter((other) => other !== path),
              )
            }
          />
        </View>
      ))}
    </View>
  );
}
