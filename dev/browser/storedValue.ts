export interface StoredValue<Value> {
  value: Value;
}

/** A JSON value in `localStorage`. */
export function createStoredValue<Value>(
  key: string,
  defaultValue: Value,
): StoredValue<Value> {
  return {
    get value() {
      const json = localStorage.getItem(key);
      return json === null ? defaultValue : JSON.parse(json);
    },
    set value(value) {
      localStorage.setItem(key, JSON.stringify(value));
    },
  };
}
