import app from './en/app.json';
import appLock from './en/appLock.json';
import backup from './en/backup.json';
import billing from './en/billing.json';
import calendar from './en/calendar.json';
import common from './en/common.json';
import csvExport from './en/csvExport.json';
import doses from './en/doses.json';
import editor from './en/editor.json';
import format from './en/format.json';
import homeWidget from './en/homeWidget.json';
import medications from './en/medications.json';
import onboarding from './en/onboarding.json';
import reminders from './en/reminders.json';
import schedules from './en/schedules.json';
import settings from './en/settings.json';
import supply from './en/supply.json';
import sync from './en/sync.json';
import today from './en/today.json';

export const englishResources = {
  app,
  appLock,
  backup,
  billing,
  calendar,
  common,
  csvExport,
  doses,
  editor,
  format,
  homeWidget,
  medications,
  onboarding,
  reminders,
  schedules,
  settings,
  supply,
  sync,
  today,
};
