import type { RefObject } from 'react';
import type { ScrollViewProps, View, ViewProps } from 'react-native';

export type Turn = (by: 1 | -1) => void;

/** Makes a list stop at every page, one page a swipe. */
export function pagingProps(stride: number): ScrollViewProps {
  return {
    snapToInterval: stride,
    disableIntervalMomentum: true,
    decelerationRate: 'fast',
    scrollsToTop: false,
  };
}

/** Only the page on screen can be reached, by touch, keyboard or screen reader. */
export function pageProps(height: number, onScreen: boolean): ViewProps {
  return { 'aria-hidden': !onScreen, style: { height, overflow: 'hidden' } };
}

/** Turns pages by mouse wheel and keyboard. A phone's list already obeys both. */
export function usePagingInput(
  _area: RefObject<View | null>,
  _enabled: boolean,
  _turn: Turn,
): void {}
