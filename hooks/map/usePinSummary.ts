import { useTranslation } from 'react-i18next';
import { getDistanceM, getPlannedPoint, toPoint } from '@/domain/geo/point';
import type { MapPin } from '@/domain/map/map-pin';
import type { Candidate } from '@/domain/records/candidate';
import { formatDistance } from '@/domain/units/length';
import { usePinRecord } from '@/hooks/map/usePinRecord';
import { useCandidateName } from '@/hooks/sites/useCandidateName';
import { useUnits } from '@/hooks/useUnits';

type PinSummary = { readonly title: string; readonly detail: string };

/** The words that identify a pin's record. */
export function usePinSummary(pin: MapPin): PinSummary {
  const { t } = useTranslation(['map', 'labels']);
  const units = useUnits();
  const getCandidateName = useCandidateName();
  const tagged = usePinRecord(pin);

  function describeSurvey(candidate: Candidate): string {
    const surveyedPoint = toPoint(candidate.surveyedLat, candidate.surveyedLng);
    if (!surveyedPoint) {
      return t('notSurveyed');
    }
    const distanceM = getDistanceM(surveyedPoint, getPlannedPoint(candidate));
    return t('fromPlanned', { distance: formatDistance(distanceM, units) });
  }

  switch (tagged?.entity) {
    case 'site':
      return { title: pin.name, detail: tagged.record.code };
    case 'candidate':
      return {
        title: t('candidateTitle', { name: getCandidateName(tagged.record) }),
        detail: `${pin.name} · ${describeSurvey(tagged.record)}`,
      };
    case 'asset':
      return {
        title: pin.name,
        detail: `${t(`labels:assetType.${tagged.record.type}`)} · ${tagged.record.serial}`,
      };
    case 'violation':
      return {
        title: t('violationTitle', {
          category: t(`labels:violationCategory.${tagged.record.category}`),
        }),
        detail: `${t(`labels:severity.${tagged.record.severity}`)} · ${tagged.record.description}`,
      };
    case undefined:
      return { title: pin.name, detail: t(`labels:entity.${pin.layer}`) };
  }
}
