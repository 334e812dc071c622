import { gzipSync, strToU8, zipSync, type ZipOptions } from 'fflate';
import {
  type ImportedRecipe,
  type ImportProblem,
  openImport,
  type RecipeImport,
  sourceOfBytes,
} from '..';

type Contents = Uint8Array | string | object;

export const SOUP = {
  '@type': 'Recipe',
  name: 'Purée of leeks',
  recipeIngredient: ['2 leeks', '½ l stock'],
  recipeInstructions: ['Chop.', 'Simmer.'],
};

export function script(data: string | object): string {
  const text = typeof data === 'string' ? data : JSON.stringify(data);
  return `<script type="application/ld+json">${text}</script>`;
}

export function page(head: string, body = ''): string {
  return `<!doctype html><html><head>${head}</head><body>${body}</body></html>`;
}

export function bytesOf(contents: Contents): Uint8Array {
  if (contents instanceof Uint8Array) return contents;
  return strToU8(typeof contents === 'string' ? contents : JSON.stringify(contents, null, 1));
}

/** Starts as a JPEG does; `mark` tells one from another. */
export function jpeg(mark: number): Uint8Array {
  return Uint8Array.of(0xff, 0xd8, 0xff, mark);
}

export function base64Of(mark: number): string {
  return Buffer.from(jpeg(mark)).toString('base64');
}

const NAMES = new WeakMap<object, string>();

/** A file whose name matters. */
export function named(name: string, contents: Contents): Uint8Array {
  const bytes = bytesOf(contents);
  NAMES.set(bytes, name);
  return bytes;
}

export function zipOf(entries: Record<string, Contents>, options: ZipOptions = {}): Uint8Array {
  const packed = Object.entries(entries).map(([path, contents]) => [path, bytesOf(contents)]);
  return zipSync(Object.fromEntries(packed), options);
}

export function paprikaEntry(fields: object): Uint8Array {
  return gzipSync(bytesOf({ ingredients: '1 onion', directions: 'Simmer.', ...fields }));
}

export function opened(...files: Contents[]): Promise<RecipeImport> {
  return openImport(
    files.map((file, at) => ({
      ...sourceOfBytes(bytesOf(file)),
      name: NAMES.get(Object(file)) ?? `file${at + 1}`,
    })),
  );
}

export async function read(
  ...files: Contents[]
): Promise<{ recipes: ImportedRecipe[]; problems: ImportProblem[]; leftOut: ImportProblem[] }> {
  const recipes: ImportedRecipe[] = [];
  const problems: ImportProblem[] = [];
  const { items, leftOut } = await opened(...files);
  for await (const { recipe, problem } of items()) {
    if (recipe) recipes.push(recipe);
    else problems.push(problem);
  }
  return { recipes, problems, leftOut };
}

/** Each recipe with its lines as text, headings marked "#", and its photos as their marks or addresses. */
export async function outlines(file: Contents): Promise<object[]> {
  const texts = (lines: { text: string; heading: boolean }[] = []): string[] =>
    lines.map(({ text, heading }) => (heading ? `# ${text}` : text));
  const all = (await read(file)).recipes.map(async ({ content, personal, photos }) => ({
    ...content,
    ...personal,
    ingredients: texts(content?.ingredients),
    steps: texts(content?.steps),
    photos: await Promise.all(
      photos.map(async (photo) =>
        photo.kind === 'link'
          ? photo.url
          : photo.load().then(
              ({ bytes }) => bytes[3],
              () => 'missing',
            ),
      ),
    ),
  }));
  return Promise.all(all);
}
