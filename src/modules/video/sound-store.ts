import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** `speakers` are the videos that want to be heard, in the order that they started. */
const useSound = create<{ muted: boolean; speakers: string[] }>(() => ({
  muted: false,
  speakers: [],
}));

/** The one mute switch, for every video in the app. */
export function useMuted(): boolean {
  return useSound(({ muted }) => muted);
}

export function setMuted(muted: boolean): void {
  useSound.setState({ muted });
}

/** Of the videos that want to be heard, only the one that started last may be. */
export function useMayBeHeard(wantsToBe: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!wantsToBe) return undefined;
    useSound.setState(({ speakers }) => ({ speakers: [...speakers, id] }));
    return () =>
      useSound.setState(({ speakers }) => ({ speakers: speakers.filter((other) => other !== id) }));
  }, [id, wantsToBe]);
  return useSound(({ muted, speakers }) => !muted && !speakers.slice(0, -1).includes(id));
}
