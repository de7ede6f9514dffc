import { sqlText } from '../../engine/sql';
import type { ImportTools } from '../Format';
import type { Piece } from '../sources/Segment';
import { ESCAPE, FIELD_END } from './dialect';

/** The line that a piece's last field starts on: where an open quote opened. */
export async function lineOfLastField(
  { path, firstLine }: Piece,
  { database, signal }: ImportTools,
): Promise<number> {
  // Printed as a blob, since the piece may end inside a character.
  const [newline, end, escape] = ['\n', FIELD_END, ESCAPE].map(
    character =>
      `\\x${character.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`,
  );
  const count = (part: string) =>
    `(strlen(before) - strlen(replace(before, '${part}', ''))) // ${part.length}`;
  const lastField = `split_part(split_part(text, '${newline}', -1), '${end}', -1)`;

  const [[lines]] = await database.rows<[number]>(
    `SELECT ${count(newline)} + ${count(`${escape}n`)} FROM (
      SELECT left(text, strlen(text) - strlen(${lastField})) AS before
      FROM (SELECT content::VARCHAR AS text FROM read_blob(${sqlText(path)})))`,
    { lane: 'chunk', signal },
  );

  return firstLine + lines;
}
