import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { inRoot } from './local/paths';

const manual = readdirSync(inRoot('docs')).filter((name) => name.endsWith('.md'));
const textOf = (file) => readFileSync(file, 'utf8');

function anchorsOf(file) {
  return [...textOf(file).matchAll(/^#+ (.+)$/gm)].map(([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\w -]/g, '')
      .replaceAll(' ', '-'),
  );
}

it.each(['README.md', ...manual.map((name) => `docs/${name}`)])('%s has no broken link', (page) => {
  const links = [...textOf(inRoot(page)).matchAll(/\]\((?!https?:)([^)]+)\)/g)];
  const broken = links.filter(([, link]) => {
    const [name, anchor] = link.split('#');
    const file = name ? inRoot(path.dirname(page), name) : inRoot(page);
    return !existsSync(file) || (anchor && !anchorsOf(file).includes(anchor));
  });
  expect(broken.map(([, link]) => link)).toEqual([]);
});

it('lists every page of the manual in the README', () => {
  const readme = textOf(inRoot('README.md'));
  expect(manual.filter((name) => !readme.includes(`(docs/${name})`))).toEqual([]);
});
