// Named before the system's font, which on Linux draws some emoji as outlines.
const EMOJI = '"Apple Color Emoji", "Segoe UI Emoji", "Noto Color Emoji"';

export function fontStack(family: string): string {
  return `${family}, ${EMOJI}, system-ui, sans-serif`;
}
