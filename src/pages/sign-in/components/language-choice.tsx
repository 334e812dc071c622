import { LANGUAGE_NAMES, LANGUAGES } from '@cooking/core/language';
import type { ReactElement } from 'react';
import { ChoiceChips } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';
import { usePreferences } from '@/shared/store/preferences-store';

export function LanguageChoice(): ReactElement {
  const t = useText();
  return (
    <ChoiceChips
      label={t('settings.language')}
      choices={LANGUAGES}
      nameOf={(language) => LANGUAGE_NAMES[language]}
      value={useLanguage()}
      onChange={(language) => usePreferences.setState({ language })}
    />
  );
}
