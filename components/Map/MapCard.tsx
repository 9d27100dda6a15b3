import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { RADII, SPACING } from '@/constants/theme';
import type { Point } from '@/domain/geo/point';
import { useMapAvailability } from '@/hooks/map/useMapAvailability';
import { createStyles } from '@/hooks/theme/createStyles';

type MapCardProps = {
  readonly center: Point;
  readonly height: number;
  /** The map. It is mounted only if it can be drawn at `center`. */
  readonly children: ReactNode;
};

export function MapCard({ center, height, children }: MapCardProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const availability = useMapAvailability(center);
  if (availability === 'available') {
    return <View style={[styles.frame, { height }]}>{children}</View>;
  }
  return (
    <Card style={styles.note}>
      <Icon name="map-outline" color="secondary" />
      <AppText color="secondary" style={styles.noteText}>
        {t(`unavailable.${availability}`)}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.track },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  noteText: { flex: 1 },
}));
