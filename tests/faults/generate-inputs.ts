import { z } from 'zod';

const TEXT_SAMPLES = [
  'sample-0001',
  '2027-02-10',
  '07:40',
  'maya@example.com',
  'EUR',
  'en',
  '1234',
  '123456',
  'JVBERi0xLjcK',
];
const NUMBER_SAMPLES = [1, 0.25, 5, 10, 100];

/** Returns an input that `schema` accepts. `knownValues` gives the values of fields by name. */
export function createValidInput(schema, knownValues, fieldName = '') {
  if (fieldName in knownValues && schema.safeParse(knownValues[fieldName]).success) {
    return knownValues[fieldName];
  }
  if (schema instanceof z.ZodObject) {
    return Object.fromEntries(
      Object.entries(schema.shape).map(([name, field]) => [
        name,
        createValidInput(field, knownValues, name),
      ]),
    );
  }
  if (schema instanceof z.ZodArray) {
    return [createValidInput(schema.element, knownValues, fieldName.replace(/s$/, ''))];
  }
  if (schema instanceof z.ZodUnion)
    return createValidInput(schema.options[0], knownValues, fieldName);
  if (schema.def.innerType) return createValidInput(schema.def.innerType, knownValues, fieldName);

  const samples = schema.options ?? schema.def.values ?? [...TEXT_SAMPLES, ...NUMBER_SAMPLES, true];
  const sample = samples.find((value) => schema.safeParse(value).success);
  if (sample === undefined) throw new Error(`Add a sample that the field "${fieldName}" accepts`);
  return sample;
}

function isContainer(value) {
  return Array.isArray(value) || value?.constructor === Object;
}

/**
 * Lists copies of `input`, each with one value at any depth replaced by one of
 * `listReplacements(value, fieldName)`, and with a label that names the change.
 */
export function listVariants(input, listReplacements, path = []) {
  const fieldName = path.findLast((key) => !/^\d+$/.test(key)) ?? '';
  const variants = Object.entries(listReplacements(input, fieldName)).map(([kind, value]) => ({
    label: `${path.join('.') || 'input'}: ${kind}`,
    input: value,
  }));
  if (!isContainer(input)) return variants;

  const nestedVariants = Object.entries(input).flatMap(([key, value]) =>
    listVariants(value, listReplacements, [...path, key]).map((variant) => ({
      label: variant.label,
      input: Object.assign(Array.isArray(input) ? [] : {}, input, { [key]: variant.input }),
    })),
  );
  return [...variants, ...nestedVariants];
}

/** Lists the values that no field of the type of `value` may accept, whatever its schema says. */
export function listInvalidValues(value, fieldName, overLongLength) {
  if (typeof value === 'number') {
    return { text: '1', nan: NaN, infinity: Infinity, negative: -1e9, huge: 1e18 };
  }
  if (typeof value === 'string') {
    const isId = /^id$|Ids?$/.test(fieldName);
    return {
      number: 1,
      list: [value],
      overLong: 'a'.repeat(overLongLength),
      ...(isId && { slash: `${value}/rides/other`, parent: '..', reserved: '__id__', blank: ' ' }),
    };
  }
  if (Array.isArray(value)) return { object: {}, overLong: Array(10_000).fill(value[0]) };
  if (isContainer(value)) return { text: 'text', list: [], extraKey: { ...value, role: 'admin' } };
  return { text: 'true', number: 1 };
}

/** Lists odd values that a field of the type of `value` may well accept. */
export function listExtremeValues(value) {
  if (typeof value === 'number') {
    return {
      zero: 0,
      pole: 90,
      antimeridian: -180,
      tiny: 5e-324,
      largest: Number.MAX_SAFE_INTEGER,
    };
  }
  if (typeof value !== 'string') return { null: null, empty: [] };
  return {
    empty: '',
    unknownId: 'constructor',
    halfEmoji: '\0 \ud83d 12',
    markup: '👩‍👧 <b>مرحبا</b> {{a}} $t(b)',
    firstDate: '0000-01-01',
    lastDate: '9999-12-31',
    truncatedPng: 'iVBORw0KGgoAAAAN',
    truncatedZip: 'UEsDBBQA',
  };
}
