import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WrapRow } from '@/components/Layout/WrapRow';
import { SiteMapPreview } from '@/components/Map/SiteMapPreview';
import { StatusPill } from '@/components/Status/StatusPill';
import { AppText } from '@/components/Text/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { checkGeofence, getGeofenceRadiusM } from '@/domain/geo/geofence';
import { formatPoint, getPlannedPoint } from '@/domain/geo/point';
import type { Org } from '@/domain/records/org';
import type { Site } from '@/domain/records/site';
import { formatDistance } from '@/domain/units/length';
import { useRecentPosition } from '@/hooks/location/useRecentPosition';
import { createStyles } from '@/hooks/theme/createStyles';
import { useOrg } from '@/hooks/useOrg';
import { useUnits } from '@/hooks/useUnits';

type SiteProps = { readonly site: Site };

/** Tells a crew on arrival, rather than at Submit, whether it is inside the geofence. */
function GeofencePill({ site, org }: SiteProps & { readonly org: Org }): ReactElement | null {
  const { t } = useTranslation('sites');
  const units = useUnits();
  const position = useRecentPosition();
  if (!position) {
    return null;
  }
  const { isInside, distanceM } = checkGeofence(position, site, org);
  return isInside ? (
    <StatusPill fill="green" icon="location" label={t('onSite')} />
  ) : (
    <StatusPill
      fill="slate"
      icon="navigate"
      label={t('distanceAway', { distance: formatDistance(distanceM, units) })}
    />
  );
}

export function SiteLocationCard({ site }: SiteProps): ReactElement {
  const { t } = useTranslation('sites');
  const styles = useStyles();
  const org = useOrg();
  const units = useUnits();
  return (
    <View style={styles.card}>
      <SiteMapPreview site={site} />
      <WrapRow style={styles.facts}>
        <View style={styles.plan}>
          <AppText selectable variant="mono">
            {formatPoint(getPlannedPoint(site))}
          </AppText>
          {org && (
            <AppText variant="caption" color="secondary">
              {t('plannedWithRadius', {
                radius: formatDistance(getGeofenceRadiusM(site, org), units),
              })}
            </AppText>
          )}
        </View>
        <View>{org && <GeofencePill site={site} org={org} />}</View>
      </WrapRow>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: SPACING.xs, borderRadius: RADII.dialog, backgroundColor: colors.card },
  facts: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  plan: { maxWidth: '100%' },
}));
