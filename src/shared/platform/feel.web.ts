export const animatesNatively = false;

// A browser offers only a coarse buzz, which is worse than none.
export function tapFeedback(): void {}

const lessMotion = window.matchMedia('(prefers-reduced-motion: reduce)');

export function useReducedMotion(): boolean {
  return lessMotion.matches;
}
