import {
  NO_SEARCH,
  readSearchLink,
  SEARCH_LIMITS,
  searchParams,
  withText,
} from '@cooking/core/search';
import type { SearchLink, SearchParams } from '@cooking/core/search';
import { fitsLength } from '@cooking/core/text';
import { useNavigation } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

export const TYPING_PAUSE_MS = 200;

export type RoutedSearch = {
  /** Null when the address is not a search that can be made. */
  link: SearchLink | null;
  show: (link: SearchLink) => void;
  /** What the box holds. The address follows it when typing pauses. */
  typed: string;
  setTyped: (text: string) => void;
  fits: boolean;
};

/** The search lives in the route, so Back returns to it and a link repeats it. */
export function useSearchLink(): RoutedSearch {
  const navigation = useNavigation<{ setParams: (params: SearchParams) => void }>();
  // Not `useLocalSearchParams`, which decodes them twice: "100%25" would become "100%".
  const params = useRoute().params as SearchParams | undefined;
  const link = useMemo(() => readSearchLink(params ?? {}), [params]);
  const routed = link?.query.text ?? '';
  const [box, setBox] = useState({ typed: routed, sent: routed, routed });

  // Text that arrives from a link replaces the box's. Its own, arriving late, must not.
  if (routed !== box.routed) {
    setBox({ typed: routed === box.sent ? box.typed : routed, sent: routed, routed });
  }

  function show(next: SearchLink): void {
    const { text } = next.query;
    setBox((now) => ({ ...now, sent: text, typed: now.typed.trim() === text ? now.typed : text }));
    navigation.setParams(searchParams(next));
  }

  const text = box.typed.trim();
  const fits = fitsLength(text, SEARCH_LIMITS.text);
  const follow = useEffectEvent(() => {
    if (text === routed || !fits) return;
    setBox((now) => ({ ...now, sent: text }));
    navigation.setParams(searchParams(withText(link ?? NO_SEARCH, text)));
  });
  useEffect(() => {
    const pause = setTimeout(() => follow(), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [text]);

  const setTyped = (typed: string): void => setBox((now) => ({ ...now, typed }));
  return { link, show, typed: box.typed, setTyped, fits };
}
