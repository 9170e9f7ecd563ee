/** Returns a lookup that computes each key's value once, and starts over at `maxSize` entries. */
export function createBoundedCache<Value>(maxSize: number) {
  const values = new Map<string | number, Value>();
  return (key: string | number, computeValue: () => Value): Value => {
    let value = values.get(key);
    if (value === undefined) {
      value = computeValue();
      if (values.size >= maxSize) {
        values.clear();
      }
      values.set(key, value);
    }
    return value;
  };
}
