import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { QueryResult } from '../../src/ports/Engine';

export interface EvalQuestion {
  id: string;
  /** A folder of tables, beside the question set's file. */
  folder: string;
  question: string;
  instructions?: string;
  answer: QueryResult;
}

/** The questions of a JSON Lines file, by the path of the folder that they ask about. */
export function readQuestionSet(path: string): Map<string, EvalQuestion[]> {
  const byFolder = new Map<string, EvalQuestion[]>();

  for (const line of readFileSync(path, 'utf8').split('\n')) {
    if (line.trim()) {
      const question: EvalQuestion = JSON.parse(line);
      const folder = join(dirname(path), question.folder);
      byFolder.set(folder, [...(byFolder.get(folder) ?? []), question]);
    }
  }

  return byFolder;
}
