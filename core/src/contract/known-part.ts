import { z } from 'zod';

// An installed app lags behind the server, which may send kinds and values that it has never met.

const fallbacks = new WeakMap<z.core.$ZodType, unknown>();
const wholeLists = new WeakSet<z.core.$ZodType>();

const UNKNOWN = Symbol('unknown');

/** What an app shows for a value that it does not know. A request with that value is still refused. */
export function whenUnknown<Schema extends z.ZodType>(
  schema: Schema,
  fallback: z.input<Schema>,
): Schema {
  const marked = schema.clone();
  fallbacks.set(marked, fallback);
  return marked;
}

/** A list that would mislead with a member missing, such as a recipe's ingredients. */
export function neverInPart<List extends z.ZodArray>(list: List): List {
  wholeLists.add(list);
  return list;
}

function isFields(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function withKnownFields(
  fields: Record<string, unknown>,
  schemaOf: (name: string) => z.core.$ZodType | undefined,
): object {
  const known = Object.entries(fields).map(([name, value]) => {
    const schema = schemaOf(name);
    return [name, schema ? knownPart(schema, value) : UNKNOWN];
  });
  return Object.fromEntries(known.filter(([, value]) => value !== UNKNOWN));
}

/** A field that is left out then takes its default, or makes what holds it unknown in turn. */
function withoutUnknownParts(schema: z.core.$ZodType, value: unknown): unknown {
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const members = value.map((member) => knownPart(schema.element, member));
    return wholeLists.has(schema) ? members : members.filter((member) => member !== UNKNOWN);
  }
  if (schema instanceof z.ZodObject && isFields(value)) {
    return withKnownFields(value, (name) => schema.shape[name]);
  }
  if (schema instanceof z.ZodRecord && isFields(value)) {
    const isKnown = (name: string): boolean => z.safeParse(schema.keyType, name).success;
    return withKnownFields(value, (name) => (isKnown(name) ? schema.valueType : undefined));
  }
  if (schema instanceof z.ZodUnion) {
    const readings = schema.options.map((option) => knownPart(option, value));
    return readings.find((reading) => reading !== UNKNOWN) ?? UNKNOWN;
  }
  if (schema instanceof z.ZodNullable) {
    const inner = knownPart(schema.unwrap(), value);
    return inner === UNKNOWN ? null : inner;
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) {
    return knownPart(schema.unwrap(), value);
  }
  return schema instanceof z.ZodPipe ? knownPart(schema.in, value) : UNKNOWN;
}

function knownPart(schema: z.core.$ZodType, value: unknown): unknown {
  if (z.safeParse(schema, value).success) return value;
  const part = withoutUnknownParts(schema, value);
  if (part !== UNKNOWN && z.safeParse(schema, part).success) return part;
  return fallbacks.has(schema) ? fallbacks.get(schema) : UNKNOWN;
}

/** `whole` is false if anything was left out or replaced. */
export type Reading<Value> = { value: Value; whole: boolean };

/**
 * Parses what the server sent. A list skips the rows that it does not know, and a field that may be
 * empty is empty. Throws if nothing can be made of it.
 */
export function readKnown<Schema extends z.ZodType>(
  schema: Schema,
  sent: unknown,
): Reading<z.output<Schema>> {
  const strict = schema.safeParse(sent);
  if (strict.success) return { value: strict.data, whole: true };
  const part = knownPart(schema, sent);
  if (part === UNKNOWN) throw strict.error;
  return { value: schema.parse(part), whole: false };
}
