import { format } from 'date-fns/format';
import type { Column, ColumnQuestion } from '../../ports/records/sheet';
import { t } from '../../i18n';
import { partsOf } from '../storage/typing/readings';
import { choiceOf, type TypeChoice } from './chooseReading';

/** What the cells could not decide. One answer settles all of its columns. */
export interface OpenQuestion {
  columns: number[];
  wording: string;
  answers: { choice: TypeChoice; label: string }[];
}

/** At most one about dates and one about numbers. */
export function openQuestions(columns: readonly Column[]): OpenQuestion[] {
  return (['date', 'number'] as const).flatMap(kind => {
    const asked = columns.filter(
      ({ question }) => question && partsOf(question.readings[0]).kind === kind,
    );
    const { name, question } = asked[0] ?? {};
    if (!question) {
      return [];
    }

    const where = t('importing.question.columns', {
      name,
      count: asked.length - 1,
    });
    return {
      columns: asked.map(({ index }) => index),
      wording: t(`importing.question.${kind}`, {
        example: question.example.trim(),
        where,
      }),
      answers: question.readings
        .map(choiceOf)
        .map(choice => ({ choice, label: meaningOf(question, choice) })),
    };
  });
}

function meaningOf({ example }: ColumnQuestion, choice: TypeChoice): string {
  const [first, second] = example.match(/\d+/g) ?? [];

  if (choice === 'dmy' || choice === 'mdy') {
    const [day, month] = choice === 'dmy' ? [first, second] : [second, first];
    return format(new Date(2000, Number(month) - 1, Number(day)), 'd MMMM');
  }

  const isDecimal = example.includes(
    `${first}${choice === 'comma' ? ',' : '.'}`,
  );
  return t(
    isDecimal ? 'importing.question.decimals' : 'importing.question.thousands',
  );
}
