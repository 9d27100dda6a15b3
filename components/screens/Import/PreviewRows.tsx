import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRowStyles } from '@/components/Card/row-styles';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { formatPoint, getDistanceM, getPlannedPoint } from '@/domain/geo/point';
import type { ImportProblem } from '@/domain/imports/problems';
import type { ImportedSite } from '@/domain/imports/protocol';
import { formatDistance } from '@/domain/units/length';
import { useImportProblemText } from '@/hooks/office/useImportProblemText';
import { useUnits } from '@/hooks/useUnits';

export function ProblemRow({ problem }: { readonly problem: ImportProblem }): ReactElement {
  const { t } = useTranslation('office');
  const describeProblem = useImportProblemText();
  const rowStyles = useRowStyles();
  return (
    <View accessible style={rowStyles.row}>
      <Icon name="alert-circle" color="error" />
      <View style={rowStyles.body}>
        <AppText variant="bodyStrong">{t('import.row', { row: problem.row })}</AppText>
        <AppText color="secondary">{describeProblem(problem)}</AppText>
      </View>
    </View>
  );
}

export function ImportedSiteRow({ site }: { readonly site: ImportedSite }): ReactElement {
  const { name, code, row, geofenceRadiusM, previous = {} } = site;
  const { t } = useTranslation('office');
  const rowStyles = useRowStyles();
  const units = useUnits();
  const point = getPlannedPoint(site);
  const movedM = getDistanceM(point, getPlannedPoint({ ...site, ...previous }));
  const changes = [
    previous.name !== undefined && t('import.change.renamed', { name: previous.name }),
    movedM > 0 && t('import.change.moved', { distance: formatDistance(movedM, units) }),
    previous.geofenceRadiusM !== undefined &&
      (geofenceRadiusM
        ? t('import.change.radius', { radius: formatDistance(geofenceRadiusM, units) })
        : t('import.change.defaultRadius')),
  ].filter(Boolean);

  return (
    <View accessible style={rowStyles.row}>
      <View style={rowStyles.body}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondary">
          {`${code} · ${formatPoint(point)}`}
        </AppText>
        {changes.length > 0 && (
          <AppText variant="captionStrong" color="warning">
            {changes.join(' · ')}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="secondary">
        {t('import.row', { row })}
      </AppText>
    </View>
  );
}
