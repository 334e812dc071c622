import type { Draft, TimeKind } from './draft';
import { type ImportLabels, NUTRIENTS } from './labels';
import { isInWords, minutesOf } from './minutes';
import { isWebAddress, joinPresent, oneLine } from './plain-text';

const TIME_KINDS: TimeKind[] = ['prepTime', 'cookTime', 'waitTime', 'totalTime'];

function labelled(label: string, value: string): string {
  return value && `${label}: ${value}`;
}

function timeText(kind: TimeKind, time: string, labels: ImportLabels): string {
  const minutes = minutesOf(time);
  if (minutes && kind === 'totalTime') return '';
  if (isInWords(time)) return oneLine(time);
  if (!minutes) return '';
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return joinPresent(
    [hours ? `${hours} ${labels.hours}` : '', rest ? `${rest} ${labels.minutes}` : ''],
    ' ',
  );
}

function nutritionText({ nutrition }: Draft, labels: ImportLabels): string {
  if (typeof nutrition === 'string') return nutrition;
  return NUTRIENTS.flatMap((key) =>
    nutrition[key] ? `${labels[key]} ${nutrition[key]}` : [],
  ).join(', ');
}

/** What another app has a field for and this one has not, in words, so that it is not lost. */
export function detailsOf(draft: Draft, labels: ImportLabels): string {
  const times = TIME_KINDS.map((kind) =>
    labelled(labels[kind], timeText(kind, draft.times[kind] ?? '', labels)),
  );
  const lines = [
    joinPresent(times, ' · '),
    labelled(labels.difficulty, draft.difficulty),
    labelled(labels.equipment, draft.equipment.join(', ')),
    labelled(labels.nutrition, nutritionText(draft, labels)),
    labelled(labels.tags, draft.tags.join(', ')),
    labelled(labels.video, isWebAddress(draft.video) ? draft.video : ''),
    labelled(labels.attachments, draft.attachments.join(', ')),
  ];
  return joinPresent(lines, '\n');
}
