import {
  BIO_LIMIT,
  profileEditSchema,
  type Profile,
  type ProfileEdit,
} from '@cooking/core/profile';
import { characterCount } from '@cooking/core/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useEditProfile } from '@/entities/profile';
import { keepPhoto, pickPhoto } from '@/modules/photos';
import { Button, DiscardGuard, ErrorText, FormField, ScreenBody } from '@/shared/components';
import { space } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { goBack } from '@/shared/navigation';
import { Avatar } from '@/widgets/picture';

const AVATAR_SIDE = 512;
const formSchema = profileEditSchema.omit({ avatarPath: true });

export function ProfileForm({ profile }: { profile: Profile }): ReactElement {
  const t = useText();
  const editProfile = useEditProfile();
  // Undefined keeps the photo, and null removes it.
  const [photo, setPhoto] = useState<string | null>();
  const [photoError, setPhotoError] = useState<unknown>(null);
  const [saved, setSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: profile.displayName, bio: profile.bio },
  });
  const { isDirty, dirtyFields, isSubmitting } = formState;
  const bio = useWatch({ control, name: 'bio' });
  const avatarPath = photo === null ? null : profile.avatarPath;

  useEffect(() => {
    if (saved) goBack();
  }, [saved]);

  async function choosePhoto(): Promise<void> {
    setPhotoError(null);
    const uri = await pickPhoto(AVATAR_SIDE);
    if (uri) setPhoto(uri);
  }

  const save = handleSubmit(async (typed) => {
    const changes: Partial<ProfileEdit> = {};
    if (dirtyFields.displayName) changes.displayName = typed.displayName;
    if (dirtyFields.bio) changes.bio = typed.bio;
    if (photo !== undefined) changes.avatarPath = photo && (await keepPhoto(profile.id, photo));
    editProfile(changes);
    setSaved(true);
  });

  return (
    <ScreenBody>
      <View style={{ alignItems: 'center', gap: space.xs }}>
        <Avatar person={{ ...profile, avatarPath }} uri={photo} size={104} />
        <View style={{ flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' }}>
          <Button
            compact
            look="plain"
            label={t('profile.changePhoto')}
            onPress={() => choosePhoto().catch(setPhotoError)}
          />
          {(photo ?? avatarPath) !== null && (
            <Button
              compact
              look="plain"
              label={t('profile.removePhoto')}
              onPress={() => setPhoto(null)}
            />
          )}
        </View>
        {photoError ? <ErrorText>{describeError(t, photoError)}</ErrorText> : null}
      </View>
      <FormField
        control={control}
        name="displayName"
        label={t('profile.name')}
        autoComplete="name"
      />
      <FormField
        multiline
        control={control}
        name="bio"
        label={t('profile.bio')}
        hint={`${characterCount(bio)}/${BIO_LIMIT}`}
      />
      <Button
        label={t('common.save')}
        busy={isSubmitting}
        onPress={() => save().catch(setPhotoError)}
      />
      <DiscardGuard unsaved={!saved && (isDirty || photo !== undefined)} />
    </ScreenBody>
  );
}
