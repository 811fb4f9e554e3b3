import accounts from './accounts.json';
import browser from './browser.json';
import calendars from './calendars.json';
import common from './common.json';
import csv from './csv.json';
import currencies from './currencies.json';
import dashboards from './dashboards.json';
import entries from './entries.json';
import plans from './plans.json';
import projects from './projects.json';
import reports from './reports.json';
import rewrite from './rewrite.json';
import sync from './sync.json';
import teams from './teams.json';
import timeline from './timeline.json';
import timer from './timer.json';
import voice from './voice.json';

export const en = {
  ...accounts,
  ...browser,
  ...calendars,
  ...common,
  ...csv,
  ...currencies,
  ...dashboards,
  ...entries,
  ...plans,
  ...projects,
  ...reports,
  ...rewrite,
  ...sync,
  ...teams,
  ...timeline,
  ...timer,
  ...voice,
};
