import { useTranslation } from 'react-i18next';
import { checkGeofence, MIN_OVERRIDE_REASON_LENGTH } from '@/domain/geo/geofence';
import type { Site } from '@/domain/records/site';
import type { SubmissionInput } from '@/domain/records/submission';
import { assertValid } from '@/domain/rules/rule-error';
import { formatDistance } from '@/domain/units/length';
import { useSession } from '@/hooks/useSession';
import { useUnits } from '@/hooks/useUnits';
import { promptForText } from '@/store/dialog-store';
import { requestPosition } from '@/store/position-request-store';

/**
 * Returns a function that takes a fresh GPS fix and, outside the site's geofence, asks for the
 * override reason. It resolves to null if the user cancels either step.
 */
export function useSubmitLocation(): (site: Site) => Promise<SubmissionInput | null> {
  const { t } = useTranslation('location');
  const { store } = useSession();
  const units = useUnits();

  return async function requestSubmitLocation(site) {
    const org = await store.findRecord('org', site.orgId);
    assertValid(org !== null, { code: 'not_found' });
    const fix = await requestPosition();
    if (!fix) {
      return null;
    }
    const position = {
      lat: fix.lat,
      lng: fix.lng,
      gpsAccuracyM: fix.accuracyM,
      gpsMocked: fix.isMocked,
    };
    const { isInside, distanceM, radiusM } = checkGeofence(fix, site, org);
    if (isInside) {
      return { ...position, overrideReason: null };
    }
    const overrideReason = await promptForText({
      title: t('override.title'),
      message: t('override.message', {
        distance: formatDistance(distanceM, units),
        radius: formatDistance(radiusM, units),
      }),
      confirmLabel: t('override.confirm'),
      input: { label: t('override.reason'), minLength: MIN_OVERRIDE_REASON_LENGTH },
    });
    return overrideReason === null ? null : { ...position, overrideReason };
  };
}
