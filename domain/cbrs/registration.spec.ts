import { describe, expect, it } from 'vitest';
import { buildRegistrationRequests, listMissingValues } from '@/domain/cbrs/registration';
import { CBRS_TEMPLATE, HMNO_TEMPLATE } from '@/domain/forms/built-in/templates';

const ANSWERS = {
  cbsdCategory: 'A',
  radioTechnology: 'E_UTRA',
  fccId: '2AG32MBS3100',
  cbsdSerialNumber: 'R-1',
  indoorDeployment: false,
  antennaHeight: 5.5,
  antennaGain: 0,
};
const PLANNED = { plannedLat: 39.75, plannedLng: -105, surveyedLat: null, surveyedLng: null };

function buildRequests({ values = {}, survey = {}, ...source } = {}) {
  return buildRegistrationRequests({
    sasUserId: 'front-range',
    form: CBRS_TEMPLATE,
    candidate: { ...PLANNED, surveyedLat: 39.7501, surveyedLng: -105.0001 },
    survey: {
      values: { ...ANSWERS, ...values },
      repeatCounts: {},
      lat: 39.7502,
      lng: -105,
      ...survey,
    },
    ...source,
  });
}

describe('buildRegistrationRequests', () => {
  it('maps a survey to a request', () => {
    expect(buildRequests({ values: { radioMake: 'Baicells' } })).toEqual([
      {
        userId: 'front-range',
        fccId: '2AG32MBS3100',
        cbsdSerialNumber: 'R-1',
        cbsdCategory: 'A',
        cbsdInfo: { vendor: 'Baicells' },
        airInterface: { radioTechnology: 'E_UTRA' },
        measCapability: [],
        installationParam: {
          latitude: 39.7501,
          longitude: -105.0001,
          height: 5.5,
          heightType: 'AGL',
          indoorDeployment: false,
          antennaGain: 0,
        },
      },
    ]);
  });

  it('rounds a gain to the whole decibels of the protocol', () => {
    const [request] = buildRequests({ values: { antennaGain: 16.5 } });
    expect(request.installationParam.antennaGain).toBe(17);
  });

  it('gives each sector its own antenna and serial', () => {
    const values = { antennaAzimuth: 10, antennaGain__2: 17, sectorSerialNumber__2: 'R-2' };
    expect(buildRequests({ values, survey: { repeatCounts: { antenna: 2 } } })).toMatchObject([
      { cbsdSerialNumber: 'R-1', installationParam: { antennaGain: 0, antennaAzimuth: 10 } },
      {
        cbsdSerialNumber: 'R-2',
        installationParam: { antennaGain: 17, antennaAzimuth: undefined },
      },
    ]);
  });

  it('registers an HMNO strand mount as outdoors', () => {
    const values = { mountType: 'strand', indoorDeployment: null };
    const [request] = buildRequests({ form: HMNO_TEMPLATE, values });
    expect(request.installationParam.indoorDeployment).toBe(false);
  });

  it('uses the position of a survey submitted beside a candidate with no surveyed point', () => {
    expect(buildRequests({ candidate: PLANNED })[0].installationParam.latitude).toBe(39.7502);
  });

  it('omits the air interface of a technology that the protocol has no name for', () => {
    expect(buildRequests({ values: { radioTechnology: 'other' } })[0].airInterface).toBeUndefined();
  });
});

describe('listMissingValues', () => {
  it('counts 0 and false as present', () => {
    expect(listMissingValues(buildRequests())).toEqual([]);
  });

  it('names a shared value once, however many sectors there are', () => {
    const requests = buildRequests({
      sasUserId: null,
      values: { fccId: ' ', antennaGain__2: 3 },
      survey: { repeatCounts: { antenna: 2 } },
    });
    expect(listMissingValues(requests)).toEqual([{ name: 'userId' }, { name: 'fccId' }]);
  });

  it('requires the antenna orientation of Category B', () => {
    const requests = buildRequests({ values: { cbsdCategory: 'B', antennaAzimuth: 0 } });
    expect(listMissingValues(requests)).toEqual([
      { name: 'antennaDowntilt', sector: 1 },
      { name: 'antennaBeamwidth', sector: 1 },
    ]);
  });

  it('names the position when the survey was submitted away from the candidate', () => {
    const requests = buildRequests({ candidate: PLANNED, survey: { lat: 39.751 } });
    expect(listMissingValues(requests)).toEqual([{ name: 'latitude' }, { name: 'longitude' }]);
  });
});
