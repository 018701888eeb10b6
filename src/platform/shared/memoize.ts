export function memoize<Value>(
  create: (key: string) => Value,
  cache = new Map<string, Value>(),
): (key: string) => Value {
  return (key) => {
    const value = cache.get(key) ?? create(key);
    cache.set(key, value);
    return value;
  };
}
