import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/Card/Section';
import { ValueRow } from '@/components/Card/ValueRow';
import { FixDetails } from '@/components/Location/FixDetails';
import { Banner } from '@/components/Status/Banner';
import { checkGeofence } from '@/domain/geo/geofence';
import { toPoint, type Point } from '@/domain/geo/point';
import type { Site } from '@/domain/records/site';
import type { SurveyedLocation } from '@/domain/sites/candidate-form';
import { formatDistance } from '@/domain/units/length';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useOrg } from '@/hooks/useOrg';
import { useUnits } from '@/hooks/useUnits';

type SurveyedLocationSectionProps = {
  readonly location: SurveyedLocation;
  readonly plannedPoint: Point | null;
  readonly site: Site;
};

export function SurveyedLocationSection({
  location,
  plannedPoint,
  site,
}: SurveyedLocationSectionProps): ReactElement {
  const { t } = useTranslation('sites');
  const { formatDateTime } = useDateFormat();
  const org = useOrg();
  const units = useUnits();
  const point = toPoint(location.surveyedLat, location.surveyedLng);
  const geofence = point && org && checkGeofence(point, site, org);
  return (
    <Section title={t('candidate.surveyedLocation')}>
      {point ? (
        <FixDetails
          {...point}
          accuracyM={location.gpsAccuracyM}
          isMocked={location.gpsMocked}
          plannedPoint={plannedPoint}
        >
          {location.surveyedAt && (
            <ValueRow
              label={t('candidate.capturedAt')}
              value={formatDateTime(location.surveyedAt)}
            />
          )}
        </FixDetails>
      ) : (
        <Banner
          tone="info"
          icon="locate"
          title={t('candidate.notCaptured')}
          message={t('candidate.captureHint')}
        />
      )}
      {geofence?.isInside === false && (
        <Banner
          tone="warning"
          title={t('candidate.outsideTitle')}
          message={t('candidate.outsideMessage', {
            distance: formatDistance(geofence.distanceM, units),
          })}
        />
      )}
    </Section>
  );
}
