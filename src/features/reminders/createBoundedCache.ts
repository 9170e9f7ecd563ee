/** Returns a lookup that computes each key's value once, and starts over at `maxSize` entries. */
export function createBoundedCache<Value>(maxSize: number) {
  const values = new Map<string, Value>();
  return (key: string, computeValue: () => Value): Value => {
    const value = values.get(key) ?? computeValue();
    if (!values.has(key) && values.size >= maxSize) {
      values.clear();
    }
    values.set(key, value);
    return value;
  };
}
