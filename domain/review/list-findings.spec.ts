import { describe, expect, it } from 'vitest';
import { HMNO_TEMPLATE } from '@/domain/forms/built-in/templates';
import { isFlag } from '@/domain/review/finding';
import { listFindings } from '@/domain/review/list-findings';
import { buildJobReview, buildReviewPhoto, buildReviewedSurvey } from '@/test/support/job-review';
import { POINT_400_M_AWAY } from '@/test/support/push-items';
import { HMNO_ANSWERS } from '@/test/support/survey-answers';

const OUTSIDE = {
  ...POINT_400_M_AWAY,
  insideGeofence: false,
  distanceM: 400,
  overrideReason: 'Road closed',
};
const ASSET = {
  make: 'Kestrel',
  model: 'SC',
  serial: '42',
  status: 'active',
  mountHeightM: null,
  deviceHeightM: null,
};

const checkReview = (records = {}) => listFindings(buildJobReview(records));
const checkSurvey = (options) => checkReview({ surveys: [buildReviewedSurvey(options)] });
const checkPhoto = (fields) => checkReview({ photos: [buildReviewPhoto(fields)] });

it('finds nothing in a clean job', () => {
  expect(checkPhoto({})).toEqual([]);
});

it('reports a failed visit with its reason', () => {
  expect(checkReview({ job: { failedVisitReason: 'Locked gate' } })).toEqual([
    { kind: 'failed_visit', reason: 'Locked gate' },
  ]);
});

describe('positions', () => {
  it('reports a fix that the job and its survey share once', () => {
    const surveys = [buildReviewedSurvey({ survey: OUTSIDE })];
    expect(checkReview({ job: OUTSIDE, surveys })).toEqual([
      { kind: 'outside_geofence', distanceM: 400, radiusM: 150, reason: 'Road closed' },
    ]);
  });

  it('reports a survey outside the geofence when the job is inside it', () => {
    expect(checkSurvey({ survey: OUTSIDE })).toMatchObject([
      { kind: 'outside_geofence', candidate: { id: 'primary' } },
    ]);
  });

  it.each([
    [{ gpsAccuracyM: 20 }, []],
    [{ gpsAccuracyM: 21 }, [{ kind: 'poor_gps', accuracyM: 21 }]],
    [{ gpsMocked: true }, [{ kind: 'mocked_gps', source: 'submission' }]],
    [{ flags: ['site_moved'] }, [{ flag: 'site_moved' }]],
  ])('checks a job with %j', (job, expected) => {
    expect(checkReview({ job, surveys: [] })).toMatchObject(expected);
  });

  it.each([
    [{ candidate: { gpsMocked: true } }, { kind: 'mocked_gps', source: 'capture' }],
    [{ candidate: { surveyedLat: null } }, { kind: 'location_not_captured' }],
    [{ survey: { flags: ['primary_changed'] } }, { flag: 'primary_changed' }],
  ])('checks a survey with %j', (options, expected) => {
    expect(checkSurvey(options)).toMatchObject([expected]);
  });
});

describe('photos', () => {
  it('reports a gallery photo', () => {
    expect(checkPhoto({ source: 'gallery' })).toMatchObject([{ kind: 'gallery_photos' }]);
  });

  it('reports the distance of a photo outside the geofence', () => {
    expect(checkPhoto(POINT_400_M_AWAY)).toMatchObject([
      { kind: 'distant_photos', maxDistanceM: expect.closeTo(400) },
    ]);
  });

  it.each([
    ['has no position', { source: 'camera', lat: null, lng: null }],
    ['is voided', { voidReason: 'Wrong pole' }],
    ['belongs to a superseded survey', { parentId: 'returned' }],
    ['is of an asset and predates the job', { parentType: 'asset', createdAt: '2026-06-01' }],
  ])('ignores a photo that %s', (_, fields) => {
    expect(checkPhoto({ source: 'gallery', ...fields })).toEqual([]);
  });
});

describe('answers', () => {
  it('reports a CBRS category warning', () => {
    expect(checkSurvey({ answers: { antennaHeight: 9 } })).toMatchObject([
      { warning: { code: 'category_a_height' } },
    ]);
  });

  it('reports a clearance shortfall', () => {
    const answers = { ...HMNO_ANSWERS, midSpanHeight: 4 };
    const findings = checkSurvey({ template: HMNO_TEMPLATE, answers });
    expect(findings.filter(({ kind }) => kind === 'shortfall')).toMatchObject([
      { shortfall: { key: 'road' } },
    ]);
  });

  it('names the values outside their plausible range', () => {
    const template = {
      sections: [],
      fields: [{ key: 'cost', label: 'Cost', kind: 'number', warnMax: 5 }],
    };
    expect(checkSurvey({ template, answers: { cost: 6 } })).toMatchObject([
      { kind: 'unusual_answers', names: ['Cost'] },
    ]);
  });

  it('counts typed against measured heights', () => {
    const asset = { ...ASSET, mountHeightM: 4, heightMethod: 'manual' };
    expect(checkReview({ assetWorks: [{ asset, actions: ['added'] }] })).toEqual([
      { kind: 'typed_heights', names: ['Kestrel SC'], measuredCount: 1 },
    ]);
  });

  it('does not flag a job for a typed height', () => {
    expect(checkSurvey({ survey: { heightMethods: {} } }).map(isFlag)).toEqual([false]);
  });
});

describe('assets', () => {
  it('names a missing asset', () => {
    expect(checkReview({ assetWorks: [{ asset: ASSET, actions: ['missing'] }] })).toEqual([
      { kind: 'missing_assets', names: ['Kestrel SC (42)'] },
    ]);
  });

  it('reports a weak signal in a Wi-Fi install', () => {
    const assetWorks = [{ asset: ASSET, wifiDetail: { signalDbm: -80 }, actions: ['added'] }];
    expect(checkReview({ job: { type: 'wifi_install' }, assetWorks })).toMatchObject([
      { kind: 'weak_signal' },
    ]);
  });
});
