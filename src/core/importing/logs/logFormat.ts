import type { Format } from '../Format';
import { detectLog } from './detectLog';
import { LogReader } from './LogReader';
import type { LogSettings } from './LogSettings';
import { foundLogs } from './scan/FoundLog';
import { planScan } from './scan/planScan';

export const logFormat: Format<LogSettings> = {
  name: 'log',

  recognises: input => detectLog(input) !== null,

  async survey(input, tools) {
    const { settings } = await planScan({ found: foundLogs([input]) }, tools);
    return [{ name: null, settings }];
  },

  async surveyTogether(inputs, tools, container) {
    const found = foundLogs(inputs, container.files ?? []);
    const { settings } = await planScan({ found, container }, tools);

    return { name: null, settings };
  },

  open: async (settings, tools, from) => new LogReader(settings, tools, from),
};
