export function getOrCreate<Value>(
  map: Map<string, Value>,
  key: string,
  create: () => NoInfer<Value>,
): Value {
  const existingValue = map.get(key);
  if (existingValue !== undefined) return existingValue;
  const value = create();
  map.set(key, value);
  return value;
}
