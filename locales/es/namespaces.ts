import admin from '@/locales/es/admin.json';
import assets from '@/locales/es/assets.json';
import auth from '@/locales/es/auth.json';
import capture from '@/locales/es/capture.json';
import cbrs from '@/locales/es/cbrs.json';
import common from '@/locales/es/common.json';
import history from '@/locales/es/history.json';
import importProblems from '@/locales/es/import-problems.json';
import jobs from '@/locales/es/jobs.json';
import labels from '@/locales/es/labels.json';
import location from '@/locales/es/location.json';
import map from '@/locales/es/map.json';
import messages from '@/locales/es/messages.json';
import office from '@/locales/es/office.json';
import photos from '@/locales/es/photos.json';
import profile from '@/locales/es/profile.json';
import review from '@/locales/es/review.json';
import rules from '@/locales/es/rules.json';
import sites from '@/locales/es/sites.json';
import survey from '@/locales/es/survey.json';
import templates from '@/locales/es/templates.json';
import violations from '@/locales/es/violations.json';

export const SPANISH_NAMESPACES = {
  admin,
  assets,
  auth,
  capture,
  cbrs,
  common,
  history,
  importProblems,
  jobs,
  labels,
  location,
  map,
  messages,
  office,
  photos,
  profile,
  review,
  rules,
  sites,
  survey,
  templates,
  violations,
};
