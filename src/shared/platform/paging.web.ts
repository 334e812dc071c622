import { useEffect, useEffectEvent, type RefObject } from 'react';

export type Turn = (by: 1 | -1) => void;

const KEYS: Record<string, 1 | -1> = { ArrowDown: 1, PageDown: 1, ArrowUp: -1, PageUp: -1 };

// A trackpad sends ever smaller steps long after the fingers have left it. That is one gesture.
const WHEEL_REST_MS = 150;
const WHEEL_REPEAT_MS = 600;
const WHEEL_PUSH = 30;

export function pagingProps(): object {
  return { style: { scrollSnapType: 'y mandatory', overflowAnchor: 'none', outlineWidth: 0 } };
}

export function pageProps(height: number, onScreen: boolean): object {
  return {
    'aria-hidden': !onScreen,
    inert: !onScreen,
    style: { height, overflow: 'hidden', scrollSnapAlign: 'start', scrollSnapStop: 'always' },
  };
}

/** Whether a part of the page, such as a long caption, has a scroll of its own here. */
function scrollsInside(element: Element | null, area: Element): boolean {
  if (!element || element.clientHeight >= area.clientHeight) return false;
  const scrolls =
    element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto';
  return scrolls || scrollsInside(element.parentElement, area);
}

export function usePagingInput(
  areaRef: RefObject<HTMLElement | null>,
  enabled: boolean,
  turn: Turn,
): void {
  const turnPage = useEffectEvent(turn);
  useEffect(() => {
    const area = areaRef.current;
    if (!enabled || !area) return undefined;
    let last = { at: -Infinity, size: 0 };
    let turnedAt = -Infinity;

    const onWheel = (event: WheelEvent): void => {
      const { timeStamp: at, deltaY } = event;
      const size = Math.abs(deltaY);
      if (event.ctrlKey || size <= Math.abs(event.deltaX)) return;
      if (scrollsInside(event.target as Element, area)) return;
      event.preventDefault();
      const pushing = size >= Math.max(last.size, WHEEL_PUSH) && at - turnedAt > WHEEL_REPEAT_MS;
      if (at - last.at > WHEEL_REST_MS || pushing) {
        turnedAt = at;
        turnPage(deltaY > 0 ? 1 : -1);
      }
      last = { at, size };
    };

    const onKey = (event: KeyboardEvent): void => {
      const by = KEYS[event.key];
      if (!by || document.querySelector('[aria-modal]')) return;
      event.preventDefault();
      turnPage(by);
    };

    area.addEventListener('wheel', onWheel, { passive: false });
    document.addEventListener('keydown', onKey);
    return () => {
      area.removeEventListener('wheel', onWheel);
      document.removeEventListener('keydown', onKey);
    };
  }, [areaRef, enabled]);
}
