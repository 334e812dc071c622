const list = (names) => names.split(' ');

/** Built-ins that Node or a browser has and a phone's engine lacks, by the object that holds them. */
module.exports = {
  Intl: list(
    'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter supportedValuesOf',
  ),
  'Intl.NumberFormat.prototype': list('formatToParts formatRange formatRangeToParts'),
  'Intl.DateTimeFormat.prototype': list('formatRange formatRangeToParts'),
  'AbortSignal.prototype': ['throwIfAborted'],
  Array: ['fromAsync'],
  'Array.prototype': ['toSorted'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: list('try withResolvers'),
  RegExp: ['escape'],
  'Set.prototype': list('isDisjointFrom isSubsetOf isSupersetOf symmetricDifference'),
  'String.prototype': list('isWellFormed toWellFormed'),
};
