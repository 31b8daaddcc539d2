import type { z } from 'zod';

import {
  EXTREME_DATES,
  EXTREME_NUMBERS,
  EXTREME_TEXTS,
  EXTREME_TIMES,
  PROTOTYPE_KEYS,
  WRONG_TYPE_VALUES,
} from './extremeValues';
import type { Random } from './random';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface MutationContext extends Random {
  /** Ids and names of stored records, which take a request past its lookups. */
  knownTexts: string[];
}

function listVariants(schema: JsonSchema): JsonSchema[] {
  if (Array.isArray(schema.type)) return schema.type.map((type) => ({ ...schema, type }));
  return (schema.anyOf ?? schema.oneOf)?.flatMap(listVariants) ?? [schema];
}

function isObjectOfVariant(value: unknown, { properties }: JsonSchema) {
  if (!properties || typeof value !== 'object' || value === null) return false;
  return Object.entries(properties).every(
    ([key, property]) => !('const' in property) || property.const === value[key],
  );
}

function generateText(context: MutationContext, { pattern, maxLength = 1000 }: JsonSchema) {
  const { pickItem, isChosen, knownTexts } = context;
  const longTexts = [
    'a'.repeat(maxLength),
    '😀'.repeat(maxLength / 2),
    'ﷺ'.repeat(maxLength),
    '1'.repeat(500_000) + 'a',
  ];
  const groups = [EXTREME_DATES, EXTREME_TIMES, knownTexts];
  const matchesPattern = (text: string) => pattern !== undefined && new RegExp(pattern).test(text);
  const matchingTexts = groups.flat().filter(matchesPattern);
  if (matchingTexts.length > 0 && isChosen(0.8)) return pickItem(matchingTexts);
  return pickItem(pickItem([EXTREME_TEXTS, EXTREME_TEXTS, longTexts, pickItem(groups)]));
}

/** Returns a value at or just past a boundary of `schema`. */
function generateValue(context: MutationContext, schema: JsonSchema): unknown {
  const { pickItem } = context;
  const variant = pickItem(listVariants(schema));
  if ('const' in variant) return variant.const;
  if (variant.enum) return pickItem(variant.enum);
  switch (variant.type) {
    case 'string':
      return generateText(context, { ...variant.allOf?.[0], ...variant });
    case 'integer':
    case 'number':
      return pickItem([variant.minimum, variant.maximum, pickItem(EXTREME_NUMBERS)]);
    case 'boolean':
      return pickItem([true, false]);
    case 'array':
      return Array.from({ length: pickItem([0, 1, 2]) }, () => generateValue(context, variant.items));
    case 'object':
      return Object.fromEntries(
        Object.entries(variant.properties).map(([key, property]) => [key, generateValue(context, property)]),
      );
    default:
      return null;
  }
}

function mutateArray(context: MutationContext, items: unknown[], schema: JsonSchema) {
  const index = context.pickIndex(items.length);
  if (context.isChosen(0.5)) return items.with(index, mutateValue(context, items[index], schema.items));
  return context.pickItem([
    [],
    [...items, ...items],
    items.toReversed(),
    Array(schema.maxItems).fill(items[index]),
  ]);
}

/** Reverses a range, or moves both of its bounds, because one extreme bound alone rarely passes validation. */
function mutateRange({ pickItem }: Random, object: object, [startKey, endKey]: string[], bounds: string[]) {
  const bound = pickItem(bounds);
  const [start, end] = pickItem([
    [object[endKey], object[startKey]],
    [bound, bound],
    [bound, pickItem(bounds)].sort(),
  ]);
  return { ...object, [startKey]: start, [endKey]: end };
}

function mutateObject(context: MutationContext, object: object, { properties }: JsonSchema) {
  const { pickItem, isChosen } = context;
  if (isChosen(0.05)) return { ...object, [pickItem(PROTOTYPE_KEYS)]: { isPolluted: true, prototype: {} } };
  if (properties.endsOn && isChosen(0.3))
    return mutateRange(context, object, ['startsOn', 'endsOn'], EXTREME_DATES);
  if (properties.end && isChosen(0.3)) return mutateRange(context, object, ['start', 'end'], EXTREME_TIMES);
  const key = pickItem(Object.keys(properties));
  return { ...object, [key]: mutateValue(context, object[key], properties[key]) };
}

/** Returns a copy of `value` with one change at a random depth. */
export function mutateValue(context: MutationContext, value: unknown, schema: JsonSchema): unknown {
  const { pickItem, isChosen } = context;
  if (isChosen(0.05)) return pickItem(WRONG_TYPE_VALUES);

  const variants = listVariants(schema);
  const shouldChangeVariant = variants.length > 1 && isChosen(0.25);
  for (const variant of shouldChangeVariant ? [] : variants) {
    if (variant.items && Array.isArray(value) && value.length > 0)
      return mutateArray(context, value, variant);
    if (isObjectOfVariant(value, variant)) return mutateObject(context, value, variant);
  }
  return generateValue(context, schema);
}
