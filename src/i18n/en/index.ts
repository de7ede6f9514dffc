import ask from './ask.json';
import chart from './chart.json';
import cloud from './cloud.json';
import common from './common.json';
import downloads from './downloads.json';
import editing from './editing.json';
import errors from './errors.json';
import exporting from './export.json';
import folder from './folder.json';
import formats from './formats.json';
import formulas from './formulas.json';
import guide from './guide.json';
import importSettings from './importSettings.json';
import importing from './importing.json';
import library from './library.json';
import logs from './logs.json';
import models from './models.json';
import pivot from './pivot.json';
import plans from './plans.json';
import query from './query.json';
import settings from './settings.json';
import sharing from './sharing.json';
import sheet from './sheet.json';

export const en = {
  ask,
  chart,
  cloud,
  common,
  downloads,
  editing,
  errors,
  export: exporting,
  folder,
  formats,
  formulas,
  guide,
  importSettings,
  importing,
  library,
  logs,
  models,
  pivot,
  plans,
  query,
  settings,
  sharing,
  sheet,
};
