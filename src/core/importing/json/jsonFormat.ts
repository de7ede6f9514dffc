import type { Format, TableReader } from '../Format';
import { SegmentReader } from '../sources/SegmentReader';
import { openFrame } from './frames/openFrame';
import { JsonRules } from './JsonRules';
import { RECORD_MACHINES } from './recordMachines';
import { laterTables, surveyJson, type JsonSettings } from './surveyJson';

const JSON_NAME = /\.(json|jsonl|ndjson|geojson|har)$/i;

// Stricter than a bracket, which also starts many lines of a log.
const RECORDS_START =
  /^\s*(\[\s*)?\{\s*"[^"\n]*"\s*:|^\s*\[\s*\[\s*("|-?[\d.]+\s*,)/;

export const jsonFormat: Format<JsonSettings> = {
  name: 'json',

  recognises: ({ name, headText }) =>
    RECORDS_START.test(headText) ||
    (JSON_NAME.test(name) && /\S/.test(headText)),

  survey: surveyJson,

  async open(settings, tools, from): Promise<TableReader> {
    const { segment, orientation } = settings;
    if (orientation) {
      return openFrame(segment, orientation, tools, from);
    }

    const rules = new JsonRules(tools);
    const reader = new SegmentReader([segment], rules, tools, from);

    return {
      next: targetBytes => reader.next(targetBytes),
      close: () => reader.close(),

      async laterTables() {
        const { states } = RECORD_MACHINES[segment.layout]();
        return states[rules.lastState] === 'closedBeforeList'
          ? laterTables(settings, tools)
          : [];
      },
    };
  },
};
