import { escapeUTF8 } from 'entities/escape';
import { directionOf } from '../text';
import type { RecipeSheet } from './sheet';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src http: https: blob: file:";
const STYLE = `
  @page { margin: 18mm }
  body { margin: 0; font: 11pt/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  img { float: inline-end; width: 55mm; height: 55mm; margin: 0 5mm 5mm; object-fit: cover; border-radius: 3mm }
  h1 { margin: 0; font-size: 22pt; line-height: 1.2 }
  h2 { margin: 6mm 0 2mm; overflow: hidden; border-bottom: 0.5pt solid; font-size: 14pt }
  h3 { margin: 3mm 0 1mm; font-size: 11pt }
  h2, h3 { break-after: avoid }
  p { white-space: pre-line }
  ul, ol { margin: 0; padding-inline: 7mm }
  li { margin-bottom: 1mm; break-inside: avoid }
  footer { margin-top: 8mm; font-size: 9pt }`;

function element(tag: string, text: string | null): string {
  return text ? `<${tag} dir="auto">${escapeUTF8(text)}</${tag}>` : '';
}

function listHtml({ title, groups }: RecipeSheet['lists'][number]): string {
  const parts = groups.map(({ heading, lines, firstNumber }) => {
    const items = lines.map((line) => element('li', line)).join('');
    return (
      element('h3', heading) +
      (firstNumber ? `<ol start="${firstNumber}">${items}</ol>` : `<ul>${items}</ul>`)
    );
  });
  return element('h2', title) + parts.join('');
}

/** A page to print. Every word of the recipe is escaped. */
export function sheetPage(sheet: RecipeSheet, photoUrl: string | null): string {
  return [
    `<!doctype html><html dir="${directionOf(sheet.title) ?? 'ltr'}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    element('title', sheet.title),
    `<style>${STYLE}</style></head><body>`,
    photoUrl ? `<img alt="" src="${escapeUTF8(photoUrl)}">` : '',
    element('h1', sheet.title),
    element('p', sheet.facts),
    element('p', sheet.description),
    ...sheet.lists.map(listHtml),
    element('footer', sheet.source),
    '</body></html>',
  ].join('');
}
