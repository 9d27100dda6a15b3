import admin from '@/locales/en/admin.json';
import assets from '@/locales/en/assets.json';
import auth from '@/locales/en/auth.json';
import capture from '@/locales/en/capture.json';
import cbrs from '@/locales/en/cbrs.json';
import common from '@/locales/en/common.json';
import history from '@/locales/en/history.json';
import importProblems from '@/locales/en/import-problems.json';
import jobs from '@/locales/en/jobs.json';
import labels from '@/locales/en/labels.json';
import location from '@/locales/en/location.json';
import map from '@/locales/en/map.json';
import messages from '@/locales/en/messages.json';
import office from '@/locales/en/office.json';
import photos from '@/locales/en/photos.json';
import profile from '@/locales/en/profile.json';
import review from '@/locales/en/review.json';
import rules from '@/locales/en/rules.json';
import sites from '@/locales/en/sites.json';
import survey from '@/locales/en/survey.json';
import templates from '@/locales/en/templates.json';
import violations from '@/locales/en/violations.json';

export const ENGLISH_NAMESPACES = {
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
