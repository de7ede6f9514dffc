import { UserError } from '../../common/errors';
import type { Container, Format, ImportTools, Input } from '../Format';
import { detectLog, isEmptyRotatedLog, mayBePaddedLog } from './detectLog';
import { LogReader } from './LogReader';
import type { LogSettings } from './LogSettings';
import { findLogs } from './scan/FoundLog';
import { planScan } from './scan/planScan';

export const logFormat: Format<LogSettings> = {
  name: 'log',
  recognises: input =>
    detectLog(input) !== null ||
    mayBePaddedLog(input) ||
    isEmptyRotatedLog(input),
  survey: async (input, tools) => [await surveyLogs([input], tools)],
  surveyTogether: surveyLogs,
  open: async (settings, tools, from) => new LogReader(settings, tools, from),
};

async function surveyLogs(
  inputs: Input[],
  tools: ImportTools,
  container?: Container,
) {
  const { found, skipped } = await findLogs(
    inputs,
    container?.files ?? [],
    tools,
  );
  if (found.length === 0) {
    throw new UserError(skipped[0].reason);
  }

  const { settings } = await planScan({ found, skipped, container }, tools);
  return { name: null, settings };
}
