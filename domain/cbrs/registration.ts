import { listSectors, type Sector } from '@/domain/cbrs/sectors';
import type { FormDefinition } from '@/domain/forms/layout';
import { getDistanceM, getPlannedPoint, toPoint, type Point } from '@/domain/geo/point';
import { interpolateMessage } from '@/domain/interpolate-message';
import type { Candidate } from '@/domain/records/candidate';
import type { SurveyResponse } from '@/domain/records/survey-response';
import englishMessages from '@/locales/en/cbrs.json';

/** A WInnForum `RegistrationRequest`. JSON omits the members that are undefined. */
export type RegistrationRequest = {
  readonly userId?: string;
  readonly fccId?: string;
  readonly cbsdSerialNumber?: string;
  readonly callSign?: string;
  readonly cbsdCategory?: string;
  readonly cbsdInfo?: { readonly vendor?: string; readonly model?: string };
  readonly airInterface?: { readonly radioTechnology: string };
  readonly measCapability: readonly string[];
  readonly installationParam: {
    readonly latitude?: number;
    readonly longitude?: number;
    readonly height?: number;
    readonly heightType: string;
    readonly verticalAccuracy?: number;
    readonly indoorDeployment?: boolean;
    readonly antennaAzimuth?: number;
    readonly antennaDowntilt?: number;
    readonly antennaGain?: number;
    readonly antennaBeamwidth?: number;
    readonly antennaModel?: string;
    readonly eirpCapability?: number;
  };
};

/** An entry of the 422 reply's `missing`. The app shows `t('cbrs:missing.<name>', { sector })`. */
export type MissingValue = {
  readonly name: keyof typeof englishMessages.missing;
  /** From 1. Absent for a value that all sectors share. */
  readonly sector?: number;
};

type RegistrationSource = {
  readonly sasUserId: string | null;
  readonly form: FormDefinition;
  readonly survey: Pick<SurveyResponse, 'values' | 'repeatCounts' | 'lat' | 'lng'>;
  readonly candidate: Pick<Candidate, 'plannedLat' | 'plannedLng' | 'surveyedLat' | 'surveyedLng'>;
};

/** 47 CFR 96.39. */
const MAX_HORIZONTAL_ERROR_M = 50;

const SHARED_NAMES = [
  'userId',
  'fccId',
  'cbsdSerialNumber',
  'cbsdCategory',
  'latitude',
  'longitude',
  'height',
  'indoorDeployment',
] as const;
const CATEGORY_A_SECTOR_NAMES = ['antennaGain'] as const;
const CATEGORY_B_SECTOR_NAMES = [
  'antennaGain',
  'antennaAzimuth',
  'antennaDowntilt',
  'antennaBeamwidth',
] as const;

/** A survey can be submitted from the truck, so its position counts only beside the candidate. */
function findAntennaPosition({ candidate, survey }: RegistrationSource): Point | null {
  const submittedPoint = toPoint(survey.lat, survey.lng);
  const isAtCandidate =
    submittedPoint !== null &&
    getDistanceM(submittedPoint, getPlannedPoint(candidate)) <= MAX_HORIZONTAL_ERROR_M;
  const surveyedPoint = toPoint(candidate.surveyedLat, candidate.surveyedLng);
  return surveyedPoint ?? (isAtCandidate ? submittedPoint : null);
}

/** The protocol takes whole degrees and decibels, where a datasheet may give 16.5 dBi. */
function getInteger(sector: Sector, fieldKey: string): number | undefined {
  const value = sector.getNumber(fieldKey);
  return value === undefined ? undefined : Math.round(value);
}

function buildRequest(source: RegistrationSource, sector: Sector): RegistrationRequest {
  const position = findAntennaPosition(source);
  const vendor = sector.getText('radioMake');
  const model = sector.getText('radioModel');
  const radioTechnology = sector.getText('radioTechnology');
  return {
    userId: source.sasUserId ?? undefined,
    fccId: sector.getText('fccId'),
    cbsdSerialNumber: sector.serial,
    callSign: sector.getText('callSign'),
    cbsdCategory: sector.getText('cbsdCategory'),
    cbsdInfo: vendor || model ? { vendor, model } : undefined,
    airInterface: radioTechnology && radioTechnology !== 'other' ? { radioTechnology } : undefined,
    measCapability: [],
    installationParam: {
      latitude: position?.lat,
      longitude: position?.lng,
      height: sector.getNumber('antennaHeight'),
      heightType: sector.getText('heightType') ?? 'AGL',
      verticalAccuracy: sector.getNumber('verticalAccuracy'),
      indoorDeployment: sector.isIndoor,
      antennaAzimuth: getInteger(sector, 'antennaAzimuth'),
      antennaDowntilt: getInteger(sector, 'antennaDowntilt'),
      antennaGain: getInteger(sector, 'antennaGain'),
      antennaBeamwidth: getInteger(sector, 'antennaBeamwidth'),
      antennaModel: sector.getText('antennaModel'),
      eirpCapability: getInteger(sector, 'eirpCapability'),
    },
  };
}

/** One request for each sector. They are complete only if `listMissingValues` finds nothing. */
export function buildRegistrationRequests(source: RegistrationSource): RegistrationRequest[] {
  return listSectors(source.form, source.survey).map((sector) => buildRequest(source, sector));
}

export function listMissingValues(requests: readonly RegistrationRequest[]): MissingValue[] {
  const sectors = requests.map((request) => ({ ...request, ...request.installationParam }));
  const sharedValues = SHARED_NAMES.filter((name) =>
    sectors.some((values) => values[name] === undefined),
  ).map((name) => ({ name }));
  const sectorValues = sectors.flatMap((values, index) =>
    (values.cbsdCategory === 'B' ? CATEGORY_B_SECTOR_NAMES : CATEGORY_A_SECTOR_NAMES)
      .filter((name) => values[name] === undefined)
      .map((name) => ({ name, sector: index + 1 })),
  );
  return [...sharedValues, ...sectorValues];
}

/** The English label of a missing value, with its name in the protocol. */
export function describeMissingValue({ name, sector = 1 }: MissingValue): string {
  return `${interpolateMessage(englishMessages.missing[name], { sector })} (${name})`;
}
