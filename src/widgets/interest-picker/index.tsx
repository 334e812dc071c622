import { interestName, MIN_INTERESTS, type Interest } from '@cooking/core/account';
import { CUISINE_IDS, type CuisineId } from '@cooking/core/cuisine';
import { DIET_IDS } from '@cooking/core/diet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/entities/account';
import {
  AppText,
  Button,
  Chip,
  ChipWrap,
  ErrorText,
  ScreenBody,
  ScreenFooter,
} from '@/shared/components';
import { space } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';

// prettier-ignore
const FIRST_CUISINES: CuisineId[] = [
  'italian', 'mexican', 'japanese', 'indian', 'french', 'levantine', 'chinese', 'thai',
  'korean', 'spanish', 'moroccan', 'greek', 'american', 'british', 'west-african',
];
const ALL_CUISINES = [...new Set([...FIRST_CUISINES, ...CUISINE_IDS])];

type InterestPickerProps = {
  saveLabel: string;
  busy?: boolean;
  error?: string;
  onSave: (interests: Interest[]) => void;
};

/** Fills a screen under its header, starting from the interests that I have. */
export function InterestPicker({
  saveLabel,
  busy,
  error,
  onSave,
}: InterestPickerProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const mine = useAccount().data?.interests ?? [];
  const [interests, setInterests] = useState<Interest[]>(mine);
  const [showAll, setShowAll] = useState(false);
  const missing = MIN_INTERESTS - interests.length;
  const cuisines = ALL_CUISINES.filter(
    (cuisine) => showAll || FIRST_CUISINES.includes(cuisine) || mine.includes(cuisine),
  );

  function chipFor(interest: Interest): ReactElement {
    const selected = interests.includes(interest);
    return (
      <Chip
        key={interest}
        role="checkbox"
        label={interestName(interest, language)}
        selected={selected}
        onPress={() =>
          setInterests(
            selected ? interests.filter((other) => other !== interest) : [...interests, interest],
          )
        }
      />
    );
  }

  return (
    <>
      <ScreenBody>
        <AppText color="secondary">{t('account.interestsHint')}</AppText>
        <View style={{ gap: space.sm }}>
          <AppText role="heading" variant="strong">
            {t('account.cuisines')}
          </AppText>
          <ChipWrap>
            {cuisines.map(chipFor)}
            {!showAll && (
              <Chip icon="add" label={t('account.moreCuisines')} onPress={() => setShowAll(true)} />
            )}
          </ChipWrap>
        </View>
        <View style={{ gap: space.sm }}>
          <AppText role="heading" variant="strong">
            {t('account.diets')}
          </AppText>
          <ChipWrap>{DIET_IDS.map(chipFor)}</ChipWrap>
        </View>
      </ScreenBody>
      <ScreenFooter>
        {error ? <ErrorText>{error}</ErrorText> : null}
        <Button
          label={missing > 0 ? t('account.pickMore', { count: missing }) : saveLabel}
          disabled={missing > 0}
          busy={busy}
          onPress={() => onSave(interests)}
        />
      </ScreenFooter>
    </>
  );
}
