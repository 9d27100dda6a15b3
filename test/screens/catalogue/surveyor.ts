import { tapPole } from '@/test/browser/support/capture';
import { getInput } from '@/test/browser/support/phone';
import { openSection } from '@/test/browser/support/survey';
import type { EntryGroup, Step } from '@/test/screens/support/entry';
import { applyVariant, VARIANTS } from '@/test/screens/support/variants';

const DRAFT = '/survey/:cbrsDraft';
const toSection =
  (title: string): Step =>
  (page) =>
    openSection(page, title);
const MEASURE_TOOL = { link: DRAFT, endPath: '/tools/measure' };
const MEASURE_STEPS = [toSection('Structure'), 'Measure Antenna center height'];
const CAMERA_TOOL = { link: '/violation/edit?siteId=:hmnoSite', endPath: '/tools/camera' };
const CANDIDATE = '/candidate/edit?siteId=:hmnoSite&id=:candidate';

export const TAB_GROUP: EntryGroup = {
  name: 'tabs',
  account: 'surveyor',
  entries: [
    { name: 'jobs', link: '/' },
    { name: 'jobs-filters', link: '/', steps: ['Filters'] },
    { name: 'inbox', link: '/inbox' },
    { name: 'crew-map', link: '/map' },
    { name: 'map-pin', link: '/map', steps: [/^Site: /] },
    { name: 'map-pin-list', link: '/map', steps: [/^Site: /, /^\d+ more here$/] },
    { name: 'map-layers', link: '/map', steps: ['Layers'] },
    { name: 'nearby', link: '/nearby' },
    { name: 'scan', link: '/scan' },
    {
      name: 'scan-refused',
      link: '/scan',
      device: { barcodeInView: { payload: 'https://example.com/manual', format: 'qr' } },
    },
    { name: 'sites', link: '/sites' },
    { name: 'scan-blocked', link: '/scan', device: { permissions: { camera: 'denied' } } },
    { name: 'profile', link: '/profile' },
    { name: 'change-password', link: '/change-password' },
    { name: 'site', link: '/site/:assignedSite' },
    { name: 'site-in-progress', link: '/site/:cbrsSite' },
    { name: 'site-returned', link: '/site/:returnedSite' },
    { name: 'site-violations', link: '/site/:hmnoSite?tab=violations' },
    { name: 'site-messages', link: '/site/:cbrsSite?tab=messages' },
    { name: 'failed-visit', link: '/job/:assignedJob/failed-visit' },
  ],
};

export const SURVEY_GROUP: EntryGroup = {
  name: 'survey',
  account: 'surveyor',
  entries: [
    { name: 'candidate', link: CANDIDATE },
    { name: 'candidate-new', link: '/candidate/edit?siteId=:assignedSite' },
    {
      name: 'position',
      link: '/candidate/edit?siteId=:assignedSite',
      steps: ['Capture surveyed location'],
    },
    {
      name: 'position-blocked',
      link: CANDIDATE,
      device: { permissions: { location: 'denied' } },
      steps: ['Capture again'],
    },
    { name: 'pick-point', link: CANDIDATE, steps: ['Pick on map'], endPath: '/tools/pick-point' },
    { name: 'survey-access', link: DRAFT },
    { name: 'survey', link: DRAFT, steps: [toSection('Structure')] },
    { name: 'survey-sectors', link: DRAFT, steps: [toSection('Antennas')] },
    { name: 'survey-photos', link: DRAFT, steps: [toSection('Photos')] },
    { name: 'survey-clearance', link: '/survey/:hmnoDraft', steps: [toSection('Strand')] },
    {
      // A form keeps the language that it opened in.
      name: 'survey-spanish',
      link: '/site/:cbrsSite',
      steps: [
        (page) => applyVariant(page, VARIANTS.spanish),
        'Continuar levantamiento',
        toSection('Estructura'),
      ],
      endPath: DRAFT,
    },
    { name: 'survey-delete', link: DRAFT, steps: ['Delete draft'] },
    { name: 'survey-submitted', link: '/survey/:submittedSurvey' },
    { ...MEASURE_TOOL, name: 'measure', steps: [...MEASURE_STEPS, tapPole] },
    {
      ...MEASURE_TOOL,
      name: 'measure-manual',
      device: { isArSupported: false },
      steps: MEASURE_STEPS,
    },
    { ...MEASURE_TOOL, name: 'error-screen', device: { isArBroken: true }, steps: MEASURE_STEPS },
    {
      name: 'direction',
      link: DRAFT,
      steps: [toSection('Antennas'), /^Read azimuth/],
      endPath: '/tools/direction',
    },
    { name: 'photo', link: '/photo/:photo' },
    { name: 'photo-info', link: '/photo/:photo', steps: ['Photo details'] },
    { name: 'photo-caption', link: '/photo/:photo', steps: ['Edit caption'] },
    { name: 'clear-photos', link: '/profile', steps: ['Clear synced photos'] },
    { ...CAMERA_TOOL, name: 'camera', steps: ['Take photo'] },
    { name: 'violation', link: '/violation/:violation' },
    { name: 'violation-void', link: '/violation/:violation', steps: ['Void violation'] },
    { name: 'violation-editor', link: '/violation/edit?id=:violation' },
    {
      name: 'unsaved-changes',
      link: '/violation/edit?id=:violation',
      steps: [(page) => getInput(page, 'Description').fill('Cut ground wire'), 'Back'],
    },
    { name: 'survey-errors', link: DRAFT, steps: ['Submit'] },
  ],
};
