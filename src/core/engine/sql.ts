/** Any text as an SQL value. The one way that a user's text enters a query. */
export function sqlText(text: string): string {
  const literal = `'${text.replaceAll("'", "''")}'`;

  // A NUL would end the statement on its way through the C API.
  return text.includes('\0')
    ? `(${literal.replaceAll('\0', "' || chr(0) || '")})`
    : literal;
}

/** Any text as the name of a table or column. */
export function sqlName(name: string): string {
  return `"${name.replaceAll('"', '""').replaceAll('\0', ' ')}"`;
}

export function sqlTextList(texts: readonly string[]): string {
  return `[${texts.map(sqlText).join(', ')}]`;
}
