import account from './account.json';
import backup from './backup.json';
import battery from './battery.json';
import common from './common.json';
import controls from './controls.json';
import cost from './cost.json';
import dashboard from './dashboard.json';
import detail from './detail.json';
import errors from './errors.json';
import exporting from './exports.json';
import fleet from './fleet.json';
import frame from './frame.json';
import imports from './imports.json';
import keys from './keys.json';
import logbook from './logbook.json';
import places from './places.json';
import rawData from './rawData.json';
import recalls from './recalls.json';
import recordings from './recordings.json';
import replay from './replay.json';
import reports from './reports.json';
import settings from './settings.json';
import units from './units.json';

export const en = {
  account,
  backup,
  battery,
  common,
  controls,
  cost,
  dashboard,
  detail,
  errors,
  exports: exporting,
  fleet,
  frame,
  imports,
  keys,
  logbook,
  places,
  rawData,
  recalls,
  recordings,
  replay,
  reports,
  settings,
  units,
};
