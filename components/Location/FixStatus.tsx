import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { PermissionBlocked } from '@/components/Permission/PermissionBlocked';
import { LoadingState } from '@/components/State/LoadingState';
import { Banner } from '@/components/Status/Banner';
import { MAX_GPS_ACCURACY_M } from '@/domain/geo/geofence';
import type { Point } from '@/domain/geo/point';
import { formatDistance } from '@/domain/units/length';
import { useDevice } from '@/hooks/useDevice';
import { useUnits } from '@/hooks/useUnits';
import type { FixState } from '@/services/location/watch-fix';
import { FixDetails } from '@/components/Location/FixDetails';

type FixStatusProps = { readonly state: FixState; readonly plannedPoint: Point | null };

/** The live fix, or why there is none and what to do about it. */
export function FixStatus({ state, plannedPoint }: FixStatusProps): ReactElement {
  const { t } = useTranslation(['location', 'common']);
  const { system } = useDevice();
  const units = useUnits();

  switch (state.status) {
    case 'ready':
      return <FixDetails {...state.fix} plannedPoint={plannedPoint} />;
    case 'searching':
      return (
        <Card>
          <LoadingState message={t('searching')} />
        </Card>
      );
    case 'denied':
      return <PermissionBlocked permission="location" />;
    case 'inaccurate':
      return (
        <Banner
          tone="warning"
          title={
            state.accuracyM === null
              ? t('inaccurate.unknownTitle')
              : t('inaccurate.title', {
                  accuracy: formatDistance(Math.ceil(state.accuracyM), units),
                })
          }
          message={t('inaccurate.message', { limit: formatDistance(MAX_GPS_ACCURACY_M, units) })}
        />
      );
    default:
      return (
        <Banner
          tone="warning"
          title={t(`${state.status}.title`)}
          message={t(`${state.status}.message`)}
        >
          {state.status === 'approximate' && (
            <Button
              variant="secondary"
              icon="settings-outline"
              label={t('common:openSettings')}
              onPress={() => system.openSettings()}
            />
          )}
        </Banner>
      );
  }
}
