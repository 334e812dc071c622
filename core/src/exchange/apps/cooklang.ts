// Cooklang marks ingredients, cookware and timers within the steps: cooklang.org/docs/spec
import {
  type Fields,
  heading,
  ingredientLine,
  paragraphs,
  photoMark,
  type Reader,
  type TextFile,
} from './fields';
import { titleOfFile } from './front-matter';
import { entriesOf, fieldsOfEntries } from './named-fields';
import { frontMatterOf } from './yaml-file';

// A name of several words ends at its braces, and a name without braces is one word.
const MARK =
  /(?<![\\a-zA-Z])([@#~])([@&?+-]*)(?:((?:\.{1,2}\/)?(?!\s)(?:[^@#~{}.\n]|\.(?!\s)){0,100})\{([^{}]{0,100})\}|([\p{L}\p{M}\p{N}_]+(?:-[\p{L}\p{N}]+)*))(?:\(([^()]{0,200})\))?/gu;
const COMMENT = /\[-[^]*?(?:-\]|$)|(?<![-\\])--(?!-).*/g;
const METADATA = /^>>[ \t]*([^:\n]+):(.*)$/gm;

type Mentions = { ingredients: string[]; names: Set<string>; equipment: Set<string> };

function stepText(paragraph: string, mentions: Mentions): string {
  const plain = paragraph.replace(
    MARK,
    (whole, kind: string, flags: string, words = '', quantity = '', word = '', note = '') => {
      const [path = '', alias] = `${words}${word}`.split('|');
      const name = path.replace(/^\.{1,2}\/(?:.*\/)?/, '').trim();
      const [amount = '', unit = ''] = quantity.split('%').map((part: string) => part.trim());
      const aside = note && ` (${note})`;
      if (kind !== '@' && /^\d/.test(word)) return whole;
      if (kind === '~') return (ingredientLine(amount, unit) || name) + aside;
      if (kind === '#') mentions.equipment.add(name);
      // "&" points back to an ingredient that is already listed, and "-" hides one.
      const isListed = /[&-]/.test(flags) || mentions.names.has(name.toLowerCase());
      if (kind === '@' && !flags.includes('-') && (amount || !isListed)) {
        const remark = [note, flags.includes('?') ? 'optional' : ''].filter(Boolean).join(', ');
        const number = amount.replace(/^=\s*|\*$/g, '');
        mentions.ingredients.push(ingredientLine(number, unit, name, remark));
        mentions.names.add(name.toLowerCase());
      }
      return (alias ?? name) + (kind === '#' ? aside : '');
    },
  );
  return plain
    .replace(/\\\n/g, ' ')
    .replace(/\\(\W)/g, '$1')
    .replace(/\s+/g, ' ');
}

function fieldsOf({ name, text, photosNamedAlike }: TextFile): Fields {
  const { head, body } = frontMatterOf(text) ?? { head: {}, body: text };
  const older = Array.from(body.matchAll(METADATA), ([, key = '', value]) => [key.trim(), value]);
  const stated = fieldsOfEntries(entriesOf({ ...Object.fromEntries(older), ...head }));
  const mentions: Mentions = { ingredients: [], names: new Set(), equipment: new Set() };
  const notes: string[] = [];
  const steps: string[] = [];
  let number = 0;
  const blocks = body
    .replace(METADATA, '')
    .replace(/^[ \t]*--(?!-).*\n/gm, '')
    .replace(COMMENT, '')
    .replace(/^=.*/gm, '\n$&\n')
    .split(/\n\s*\n|\n(?=>)/);
  for (const block of blocks.map((part) => part.trim()).filter(Boolean)) {
    if (block.startsWith('>')) notes.push(block.slice(1).trim());
    else if (block.startsWith('=')) {
      const title = heading(block.replace(/=/g, '').trim());
      steps.push(title);
      mentions.ingredients.push(title);
    } else {
      number += 1;
      const photo = photosNamedAlike.find((file) => file.split('.').at(-2) === String(number));
      steps.push(stepText(block, mentions), photoMark(photo));
    }
  }
  const isEmptyGroup = (line: string, next = '## '): boolean =>
    line.startsWith('## ') && next.startsWith('## ');
  return {
    ...stated,
    title: stated.title || titleOfFile(name),
    ingredients: mentions.ingredients
      .filter(Boolean)
      .filter((line, at, lines) => !isEmptyGroup(line, lines[at + 1])),
    steps,
    equipment: [...mentions.equipment],
    note: paragraphs([stated.note, ...notes]),
    photos: photosNamedAlike.length > 0 ? [...photosNamedAlike] : stated.photos,
  };
}

export const readCooklang: Reader = (file) => {
  const hasMarks = /(?:^|\s)@\p{L}[^@{}\n]{0,60}\{[\d./ ]*%[^{}]{1,20}\}/u.test(file.text);
  if (!/\.cook$/i.test(file.name) && (!hasMarks || file.text.startsWith('<'))) return null;
  return [{ title: titleOfFile(file.name), read: () => fieldsOf(file) }];
};
