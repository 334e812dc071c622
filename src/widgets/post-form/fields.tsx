import { DIET_IDS, dietName } from '@cooking/core/diet';
import { CONTENT_KINDS } from '@cooking/core/post';
import type { PostDetails } from '@cooking/core/publishing';
import { VISIBILITIES } from '@cooking/core/visibility';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip, ChipWrap, ChoiceChips, FieldFrame, FormField } from '@/shared/components';
import { SwitchRow } from '@/shared/components/switch-row';
import { space } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { CuisinePicker } from '@/widgets/cuisine-picker';

export type FieldsProps = { control: Control<PostDetails> };

export function WordFields({ control }: FieldsProps): ReactElement {
  const t = useText();
  return (
    <>
      <FormField multiline control={control} name="caption" label={t('create.caption')} />
      <FormField
        control={control}
        name="hashtags"
        label={t('create.hashtags')}
        hint={t('create.hashtagsHint')}
        autoCapitalize="none"
      />
    </>
  );
}

export function AudienceFields({ control }: FieldsProps): ReactElement {
  const t = useText();
  const visibility = useController({ control, name: 'visibility' }).field;
  const comments = useController({ control, name: 'commentsOn' }).field;
  const remix = useController({ control, name: 'allowRemix' }).field;
  return (
    <View style={{ gap: space.sm }}>
      <ChoiceChips
        label={t('create.visibility')}
        choices={VISIBILITIES}
        nameOf={(choice) => t(`create.audience-${choice}`)}
        value={visibility.value}
        onChange={visibility.onChange}
      />
      <SwitchRow
        label={t('create.allowComments')}
        on={comments.value}
        onChange={comments.onChange}
      />
      <SwitchRow
        label={t('create.allowRemix')}
        hint={t('create.remixHint')}
        on={remix.value}
        onChange={remix.onChange}
      />
    </View>
  );
}

export function TagFields({
  control,
  objection,
}: FieldsProps & { objection?: string }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const kind = useController({ control, name: 'kind' }).field;
  const cuisine = useController({ control, name: 'cuisine' }).field;
  const diets = useController({ control, name: 'diets' }).field;
  return (
    <>
      <ChoiceChips
        label={t('create.kind')}
        choices={CONTENT_KINDS}
        nameOf={(choice) => t(`feed.kind-${choice}`)}
        value={kind.value}
        onChange={kind.onChange}
      />
      <CuisinePicker
        most={1}
        value={cuisine.value ? [cuisine.value] : []}
        onChange={([chosen = null]) => cuisine.onChange(chosen)}
      />
      <FieldFrame label={t('recipe.diets')} error={objection}>
        <ChipWrap>
          {DIET_IDS.map((diet) => (
            <Chip
              key={diet}
              role="checkbox"
              selected={diets.value.includes(diet)}
              label={dietName(diet, language)}
              onPress={() => diets.onChange(xor(diets.value, [diet]))}
            />
          ))}
        </ChipWrap>
      </FieldFrame>
    </>
  );
}
