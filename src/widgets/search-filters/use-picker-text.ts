import { createContext, use, useEffect, useEffectEvent, useState } from 'react';

/** How often the filters around a picker have been cleared. */
export const ClearCount = createContext(0);

/**
 * What is typed in a picker's field. Whoever types "peanuts" and leaves believes that it is on the
 * list, so `onLeft` gets what remains. Clearing the filters empties it.
 */
export function usePickerText(onLeft: (text: string) => void): [string, (text: string) => void] {
  const clears = use(ClearCount);
  const [typed, setTyped] = useState({ text: '', clears });
  const text = typed.clears === clears ? typed.text : '';
  const leave = useEffectEvent(() => text.trim() !== '' && onLeft(text));
  useEffect(() => () => void leave(), []);
  return [text, (next) => setTyped({ text: next, clears })];
}
