import { router } from 'expo-router';
import { measureRoute } from '@/hooks/capture/measureRoute';
import { scannerRoute } from '@/hooks/capture/scannerRoute';
import { directionRoute } from '@/hooks/direction/directionRoute';
import { pointPickerRoute } from '@/hooks/map/pointPickerRoute';
import { cameraRoute } from '@/hooks/photos/cameraRoute';
import { createRequireContext } from '@/test/native/support/require-context';
import { findScreenFile } from '@/test/support/route-files';

/** The link to each route that needs parameters. `:name` is an id from seeded-backend.ts. */
const LINKS = {
  '/admin/forms/[type]': '/admin/forms/cbrs_survey',
  '/admin/forms/[type]/field': '/admin/forms/cbrs_survey/field?fieldKey=address',
  '/admin/forms/[type]/preview': '/admin/forms/cbrs_survey/preview',
  '/admin/forms/[type]/section': '/admin/forms/cbrs_survey/section?sectionKey=access',
  '/admin/people/[id]': '/admin/people/:user',
  '/asset/[id]': '/asset/:asset',
  '/asset/edit': '/asset/edit?id=:asset',
  '/asset/scan': '/asset/scan?siteId=:site',
  '/asset/wifi': '/asset/wifi?id=:asset',
  '/candidate/edit': '/candidate/edit?siteId=:site&id=:candidate',
  '/job/[id]/audit': '/job/:auditJob/audit',
  '/job/[id]/audit-scan': '/job/:auditJob/audit-scan',
  '/job/[id]/device': '/job/:installJob/device',
  '/job/[id]/failed-visit': '/job/:surveyJob/failed-visit',
  '/job/[id]/install': '/job/:installJob/install',
  '/notification': '/notification?kind=message&refId=:site',
  '/office/job-editor': '/office/job-editor?id=:surveyJob',
  '/office/jobs': '/office/jobs?list=overdue',
  '/office/review/[id]': '/office/review/:surveyJob',
  '/office/site-editor': '/office/site-editor?id=:site',
  '/photo/[id]': '/photo/:photo',
  '/site/[id]': '/site/:site',
  '/survey/[id]': '/survey/:survey',
  '/violation/[id]': '/violation/:violation',
  '/violation/edit': '/violation/edit?siteId=:site',
};

/** A tool closes at once unless a caller opened it. */
const TOOL_OPENERS = {
  '/tools/camera': () => cameraRoute.open({ category: 'other', limit: 1 }),
  '/tools/direction': () => directionRoute.open('azimuth'),
  '/tools/measure': () => measureRoute.open({ label: 'Mount height' }),
  '/tools/pick-point': () => pointPickerRoute.open({ initialPoint: null }),
  '/tools/scan': () => scannerRoute.open({ target: 'serial' }),
};

const REDIRECT_TARGETS = { '/notification': '/site/[id]' };

const context = createRequireContext('app');

export function openRoute(route: string, ids: Record<string, string>) {
  if (route in TOOL_OPENERS) {
    void TOOL_OPENERS[route]();
    return;
  }
  const link = LINKS[route] ?? route;
  if (link.includes('[')) throw new Error(`Add the route ${route} to LINKS`);
  router.navigate(link.replace(/:(\w+)/g, (_match, name) => ids[name]));
}

export function getExpectedScreen(route: string) {
  const target = REDIRECT_TARGETS[route] ?? route;
  return context(findScreenFile(target)).default;
}
