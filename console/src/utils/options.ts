import { formatIdentifier } from './format';

/** One choice of a select or a filter. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

/** Builds an option for each of `values`. */
export function createOptions<Value extends string>(
  values: readonly Value[],
  getLabel: (value: Value) => string = formatIdentifier,
): Option<Value>[] {
  return values.map((value) => ({ value, label: getLabel(value) }));
}

/** Lists the keys of a record that has exactly the keys of its type. */
export function listKeys<Key extends string>(record: Record<Key, unknown>): Key[] {
  // Object.keys widens the keys to string.
  return Object.keys(record) as Key[];
}
