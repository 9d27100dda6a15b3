import { useTranslation } from 'react-i18next';
import type { Finding } from '@/domain/review/finding';
import { formatDistance } from '@/domain/units/length';
import { useClearanceText } from '@/hooks/survey/useClearanceText';
import { useUnits } from '@/hooks/useUnits';

type FindingText = { readonly title: string; readonly detail: string };

export function useFindingText(finding: Finding): FindingText {
  const { t } = useTranslation(['review', 'labels', 'cbrs']);
  const { getClearanceLabel, describeShortfall } = useClearanceText();
  const units = useUnits();

  switch (finding.kind) {
    case 'failed_visit':
      return { title: t('finding.failed_visit'), detail: finding.reason };
    case 'outside_geofence': {
      const { distanceM, radiusM, reason } = finding;
      const distance = formatDistance(distanceM, units);
      return {
        // The radius may have grown since the submission.
        title:
          distanceM > radiusM
            ? t('finding.outsideBy', { distance: formatDistance(distanceM - radiusM, units) })
            : t('finding.outside_geofence'),
        detail: reason
          ? t('detail.distanceWithReason', { distance, reason })
          : t('detail.distance', { distance }),
      };
    }
    case 'submission_flag':
      return {
        title: t(`finding.${finding.flag}`),
        detail: t(`labels:submissionFlag.${finding.flag}`),
      };
    case 'mocked_gps':
      return { title: t('finding.mocked_gps'), detail: t(`detail.mocked.${finding.source}`) };
    case 'poor_gps':
      return {
        title: t('finding.poor_gps'),
        detail: t(`detail.poor.${finding.source}`, {
          accuracy: formatDistance(finding.accuracyM, units),
        }),
      };
    case 'location_not_captured':
      return { title: t('finding.location_not_captured'), detail: t('detail.notCaptured') };
    case 'gallery_photos':
      return {
        title: t('finding.gallery_photos', { count: finding.photos.length }),
        detail: t('detail.gallery'),
      };
    case 'distant_photos':
      return {
        title: t('finding.distant_photos', { count: finding.photos.length }),
        detail: t('detail.distantPhotos', {
          count: finding.photos.length,
          distance: formatDistance(finding.maxDistanceM, units),
        }),
      };
    case 'cbrs_warning':
      return {
        title: t('finding.cbrs_warning'),
        detail: t(`cbrs:warning.${finding.warning.code}`, { ...finding.warning.params }),
      };
    case 'shortfall':
      return {
        title: t('finding.shortfall', { clearance: getClearanceLabel(finding.shortfall.key) }),
        detail: describeShortfall(finding.shortfall),
      };
    case 'unusual_answers':
    case 'missing_assets':
    case 'weak_signal':
      return {
        title: t(`finding.${finding.kind}`, { count: finding.names.length }),
        detail: finding.names.join(', '),
      };
    case 'typed_heights':
      return {
        title: t('finding.typed_heights', {
          count: finding.names.length,
          measuredCount: finding.measuredCount,
        }),
        detail: finding.names.join(', '),
      };
  }
}
