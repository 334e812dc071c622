// The browser then moves a row without painting it again. The margin leaves room for focus rings.
export const selfContained = { contain: 'content', overflowClipMargin: 4 };
