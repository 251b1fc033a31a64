/** `Object.keys` for a table whose type lists all of its keys. */
export function listKeys<Key extends string>(table: Record<Key, unknown>): Key[] {
  return Object.keys(table) as Key[];
}
