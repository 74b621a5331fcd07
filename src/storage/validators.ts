export type Validator = (value: unknown) => boolean;

/** One validator for every field of `Shape`. */
export type Schema<Shape> = { [Field in keyof Shape]-?: Validator };

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d+)?Z$/;
const SHORTEST_MONTH_LENGTH = 28;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export const isBoolean: Validator = (value) => typeof value === 'boolean';
export const isString: Validator = (value) => typeof value === 'string';
export const isId: Validator = (value) => typeof value === 'string' && value !== '';
export const isCount: Validator = (value) => Number.isSafeInteger(value) && Number(value) >= 0;

function isDayInMonth(date: string): boolean {
  const day = Number(date.slice(8));
  // Date rolls a day that the month lacks, such as February 30, into the next month.
  return day <= SHORTEST_MONTH_LENGTH || new Date(date).getUTCDate() === day;
}

export const isLocalDate: Validator = (value) =>
  typeof value === 'string' && DATE_PATTERN.test(value) && isDayInMonth(value);

export const isLocalMonth: Validator = (value) =>
  typeof value === 'string' && isLocalDate(`${value}-01`);

export const isIsoTime: Validator = (value) =>
  typeof value === 'string' && ISO_TIME_PATTERN.test(value) && isLocalDate(value.slice(0, 10));

export function allowNull(validator: Validator): Validator {
  return (value) => value === null || validator(value);
}

export function requireOneOf(allowedValues: readonly unknown[]): Validator {
  return (value) => allowedValues.includes(value);
}

export function requireRange(minimum: number, maximum: number): Validator {
  return (value) => typeof value === 'number' && value >= minimum && value <= maximum;
}

export function requireIntegerRange(minimum: number, maximum: number): Validator {
  const isInRange = requireRange(minimum, maximum);
  return (value) => Number.isInteger(value) && isInRange(value);
}

/** Accepts an array of at least `minimumLength` distinct valid items. */
export function requireSet(isItem: Validator, minimumLength: number): Validator {
  return (value) =>
    Array.isArray(value) &&
    value.length >= minimumLength &&
    new Set(value).size === value.length &&
    value.every(isItem);
}

/** Returns the fields of `schema` from `value`, or null when one of them is invalid. */
export function parseObject<Shape>(schema: Schema<Shape>, value: unknown): Shape | null {
  if (!isObject(value)) return null;
  const fields: Record<string, unknown> = {};
  for (const field in schema) {
    if (!schema[field](value[field])) return null;
    fields[field] = value[field];
  }
  return fields as Shape;
}

/** The valid part of a value. `isIntact` is false when anything was dropped or replaced. */
export interface Parsed<Value> {
  value: Value;
  isIntact: boolean;
}

/** Keeps each valid field and takes the others from `defaults`. */
export function parseFields<Shape>(
  schema: Schema<Shape>,
  defaults: Shape,
  value: unknown,
): Parsed<Shape> {
  const parsed = { value: { ...defaults }, isIntact: true };
  for (const field in schema) {
    const fieldValue = isObject(value) ? value[field] : undefined;
    if (schema[field](fieldValue)) parsed.value[field] = fieldValue as Shape[typeof field];
    else parsed.isIntact = false;
  }
  return parsed;
}

/** Keeps each valid item whose `idField` has not occurred before. */
export function parseList<Item>(
  schema: Schema<Item>,
  idField: keyof Item,
  value: unknown,
): Parsed<Item[]> {
  if (!Array.isArray(value)) return { value: [], isIntact: false };
  const itemsById = new Map<unknown, Item>();
  for (const candidate of value) {
    const item = parseObject(schema, candidate);
    if (item && !itemsById.has(item[idField])) itemsById.set(item[idField], item);
  }
  return { value: [...itemsById.values()], isIntact: itemsById.size === value.length };
}
