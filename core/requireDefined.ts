/** Returns `value`, or throws when an invariant that guarantees its presence is broken. */
export function requireDefined<Value>(value: Value | null | undefined, description: string): Value {
  if (value === undefined || value === null) throw new Error(`Missing ${description}`);
  return value;
}
