/** Returns the value of `key` in `map`, after storing the result of `create` if it has none. */
export function getOrCreate<Key, Value>(
  map: Map<Key, Value>,
  key: Key,
  create: () => NoInfer<Value>,
): Value {
  const existingValue = map.get(key);
  if (existingValue !== undefined) return existingValue;
  const value = create();
  map.set(key, value);
  return value;
}
