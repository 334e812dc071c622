import { isRightToLeft, type Language } from '@cooking/core/language';
import type { TextDirection } from '@cooking/core/text';
import memoize from 'lodash/memoize';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../store/preferences-store';
import { translate, translator, type TextKey, type Translate } from './translator';

const OPTIONS = { i18n: translator };

const Spoken = createContext<{ t: Translate; language: Language }>({
  t: translate,
  language: 'en',
});

/** Most labels never change, and looking one up costs as much as drawing it. */
function keepingFixedPhrases(t: Translate): Translate {
  const fixed = memoize((key: TextKey) => t(key));
  return (key, values) => (values ? t(key, values) : fixed(key));
}

/** Subscribes once for the whole app, where each row of a list would otherwise do so. */
export function LanguageProvider({ children }: { children: ReactNode }): ReactElement {
  const t = useTranslation(undefined, OPTIONS).t as Translate;
  const language = usePreferences((preferences) => preferences.language);
  const spoken = useMemo(() => ({ t: keepingFixedPhrases(t), language }), [t, language]);
  return <Spoken value={spoken}>{children}</Spoken>;
}

export function useText(): Translate {
  return use(Spoken).t;
}

export function useLanguage(): Language {
  return use(Spoken).language;
}

export function useLanguageDirection(): TextDirection {
  return isRightToLeft(useLanguage()) ? 'rtl' : 'ltr';
}
