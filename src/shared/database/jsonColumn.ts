export function toJsonColumn(value: object | null | undefined): string | null {
  return value ? JSON.stringify(value) : null;
}

export function fromJsonColumn<Value>(json: string | null): Value | undefined {
  return json === null ? undefined : JSON.parse(json);
}
