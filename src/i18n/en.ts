// Assembles the English text of every feature.
import { auth } from './en/auth';
import { common } from './en/common';
import { dashboard } from './en/dashboard';
import { errors } from './en/errors';
import { family } from './en/family';
import { followUps } from './en/followUps';
import { journal } from './en/journal';
import { labels } from './en/labels';
import { map } from './en/map';
import { reminders } from './en/reminders';
import { services } from './en/services';
import { settings } from './en/settings';
import { sync } from './en/sync';
import { validation } from './en/validation';
import { visits } from './en/visits';

export const en = {
  auth,
  common,
  dashboard,
  errors,
  family,
  followUps,
  journal,
  labels,
  map,
  reminders,
  services,
  settings,
  sync,
  validation,
  visits,
} as const;
