import { randomUUID } from 'node:crypto';
import { hasLowSpan, seedViolation } from '@/dev/seed/seed-violation';
import type { Visit } from '@/dev/seed/visit';
import type { FormTemplate } from '@/domain/records/form-template';
import type { PhotoCategory } from '@/domain/records/photo';
import type { Answers } from '@/domain/records/survey-response';
import { buildCreate } from '@/domain/sync/write';

function buildAnswers(siteIndex: number): Answers {
  return {
    address: `${1200 + siteIndex * 115} W ${17 + (siteIndex % 4)}th Ave`,
    owner: 'Front Range Holdings',
    accessMethod: 'bucket_truck',
    trafficControl: false,
    accessNotes: 'Gate code at the front desk. Park on the north side.',
    structureType: siteIndex % 3 === 0 ? 'pole' : 'tower',
    structureHeight: 12 + (siteIndex % 7),
    heightType: 'AGL',
    antennaModel: 'ANT-65-17',
    indoorDeployment: false,
    antennaHeight: 6.1 + (siteIndex % 5) * 0.5,
    cbsdCategory: 'B',
    radioTechnology: 'E_UTRA',
    radioMake: 'Kestrel',
    radioModel: 'SC-4800',
    fccId: '2ZZZZ-SC4800',
    cbsdSerialNumber: `KR2419X${7300 + siteIndex}`,
    antennaGain: 16,
    antennaAzimuth: (siteIndex * 40) % 360,
    antennaDowntilt: 4,
    antennaBeamwidth: 65,
    lineOfSight: 'clear',
    rsrp: -88,
    power: 'ac',
    backhaul: 'fiber',
    grounded: true,
    mountType: 'strand',
    poleTag: `XC-${20400 + siteIndex}`,
    poleOwner: 'City Power',
    poleCondition: 'sound',
    attachmentHeight: 6.1,
    midSpanHeight: hasLowSpan(siteIndex) ? 4.4 : 5.3,
    surfaceCrossed: 'road',
    isBonded: true,
    needsMakeReady: hasLowSpan(siteIndex),
    nodeId: `N-${110 + siteIndex}`,
  };
}

export async function seedSurvey(
  visit: Visit,
  template: FormTemplate,
  isSubmitted: boolean,
): Promise<void> {
  const { siteIndex, candidateId, jobId, crew, position, date } = visit;
  const surveyId = randomUUID();
  const values = Object.fromEntries(
    Object.entries(buildAnswers(siteIndex)).filter(([key]) =>
      template.fields.some((field) => field.key === key),
    ),
  );
  const surveyedFields = {
    surveyedLat: position.lat,
    surveyedLng: position.lng,
    gpsAccuracyM: 4,
    surveyedAt: date.toISOString(),
  };
  await crew.pushWrites(
    [
      { entity: 'candidate', entityId: candidateId, op: 'update', payload: surveyedFields },
      buildCreate('surveyResponse', surveyId, {
        jobId,
        candidateId,
        templateId: template.id,
        templateVersion: template.version,
        values,
        heightMethods: { antennaHeight: 'ar' },
      }),
    ],
    date,
  );

  await seedViolation(visit, `Pole ${values.poleTag}`);
  const addPhoto = (fieldKey: string, category: PhotoCategory): Promise<string> =>
    crew.addPhoto(
      { parentType: 'survey', parentId: surveyId, fieldKey, category, ...position },
      date,
    );
  values.overviewPhoto = [await addPhoto('overviewPhoto', 'overview')];
  if (!isSubmitted) {
    return;
  }
  values.mountPhoto = [await addPhoto('mountPhoto', 'mount')];
  values.powerPhoto = [await addPhoto('powerPhoto', 'power')];
  values.verdict = 'viable';
  const payload = { status: 'submitted', values, ...position, gpsAccuracyM: 4 };
  await crew.pushWrites(
    [{ entity: 'surveyResponse', entityId: surveyId, op: 'update', payload }],
    date,
  );
}
