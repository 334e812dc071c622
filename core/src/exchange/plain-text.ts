export function oneLine(text: string): string {
  return text
    .replace(/[\s\u200b]{2,}|[^\S ]|\u200b/g, ' ')
    .trim()
    .normalize('NFC');
}

export function linesOf(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map(oneLine)
    .filter(Boolean);
}

export function joinPresent(parts: readonly string[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

export function isWebAddress(text: string): boolean {
  return /^https?:\/\/\S/i.test(text);
}

/** The address as people type or paste it: without its scheme, or among a site's sharing words. */
export function webAddressIn(typed: string): string | null {
  const text = typed.trim();
  const isBare = /^[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+(?::\d+)?(?:[/?#]\S*)?$/u.test(text);
  try {
    const url = new URL(isBare ? `https://${text}` : (/https?:\/\/\S+/i.exec(text)?.[0] ?? ''));
    // The address is kept as the recipe's source, where a password has no place.
    return url.origin + url.pathname + url.search;
  } catch {
    return null;
  }
}
