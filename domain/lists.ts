export const toggled = <Item>(items: readonly Item[], item: Item): Item[] =>
  items.includes(item) ? items.filter(other => other !== item) : [...items, item];

export const isOneOf = <Item>(items: readonly Item[], value: unknown): value is Item =>
  items.some(item => item === value);

export const inGroups = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

export const mapKeysTo = <Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> =>
  Object.fromEntries(keys.map(key => [key, getValue(key)])) as Record<Key, Value>;
