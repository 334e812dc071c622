import { z } from 'zod';

// Works out, from a contract's schema alone, one input that fits it and many that almost do.

export type BadInput = {
  fault: 'missing' | 'mistyped' | 'oversized';
  path: PropertyKey[];
  data: unknown;
};

const PICTURE = `a/${'b'.repeat(32)}.jpg`;
const TEXTS = [
  'cook',
  'FR',
  'u4pru',
  '1990-05-17',
  '12345678',
  'a_post_b',
  'line:a',
  'https://example.com/',
  PICTURE,
];
const SAMPLES = [...TEXTS, 1, true, null];

/** Beyond what a Firestore document holds. */
const HUGE_TEXT = 'a'.repeat(1_100_000);
const HUGE_LENGTH = 10_001;

/** The schemas that one chooses between, without wrappers such as `nullable`. */
function formsOf(schema): z.ZodType[] {
  if (schema instanceof z.ZodUnion) return schema.options.flatMap(formsOf);
  if (schema instanceof z.ZodPipe) return formsOf(schema.in);
  return schema.def.innerType ? formsOf(schema.def.innerType) : [schema];
}

/** The least input that fits: nulls and empty lists wherever they are allowed. */
export function sampleOf(schema: z.ZodType, [form] = formsOf(schema)): unknown {
  if (form instanceof z.ZodObject) {
    const fields = Object.entries(form.shape);
    return Object.fromEntries(
      fields.map(([name, field]) => [name, field.validate(null) ? null : sampleOf(field)]),
    );
  }
  if (form instanceof z.ZodArray) return form.validate([]) ? [] : [sampleOf(form.element)];
  const sample = [...(form.options ?? form.values ?? SAMPLES)].find(
    (value) => form.validate(value) && schema.validate(value),
  );
  if (sample === undefined)
    throw new Error(`No sample fits ${JSON.stringify(z.toJSONSchema(form))}.`);
  return sample;
}

function oversized(form: z.ZodType): unknown[] {
  if (form instanceof z.ZodArray) return [Array(HUGE_LENGTH).fill(sampleOf(form.element))];
  if (form instanceof z.ZodObject) return [];
  return form instanceof z.ZodNumber ? [1e300, -1e300] : [HUGE_TEXT];
}

const typeOf = (value: unknown) =>
  Array.isArray(value) ? 'list' : value === null ? 'null' : typeof value;

/** Each spoils one value, at any depth, of an input that otherwise fits. */
export function* badInputsOf(schema: z.ZodType): Generator<BadInput> {
  // Such a field says in its contract that a bad value counts as none.
  if (schema instanceof z.ZodCatch) return;
  const forms = formsOf(schema);
  const samples = forms.map((form) => sampleOf(schema, [form]));
  if (!schema.validate(undefined)) yield { fault: 'missing', path: [], data: undefined };
  for (const data of ['7', 7, true, [7], { seven: 7 }]) {
    if (!samples.map(typeOf).includes(typeOf(data))) yield { fault: 'mistyped', path: [], data };
  }
  for (const [index, form] of forms.entries()) {
    for (const data of oversized(form)) yield { fault: 'oversized', path: [], data };
    if (form instanceof z.ZodArray) {
      for (const { fault, path, data } of badInputsOf(form.element))
        yield { fault, path: [0, ...path], data: [data] };
    }
    for (const [name, field] of Object.entries<z.ZodType>(form.shape ?? {})) {
      for (const { fault, path, data } of badInputsOf(field)) {
        yield { fault, path: [name, ...path], data: { ...samples[index], [name]: data } };
      }
    }
  }
}
