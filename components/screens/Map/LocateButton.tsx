import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/Button/IconButton';
import type { Point } from '@/domain/geo/point';
import { fitRegion } from '@/domain/map/viewport';
import type { MapHandle } from '@/services/device/map';
import { requestPosition } from '@/store/position-request-store';

const POSITION_RADIUS_M = 150;

type LocateButtonProps = {
  readonly mapRef: RefObject<MapHandle | null>;
  readonly position: Point | null;
};

export function LocateButton({ mapRef, position }: LocateButtonProps): ReactElement {
  const { t } = useTranslation('map');

  async function showPosition(): Promise<void> {
    const point = position ?? (await requestPosition());
    if (point) {
      mapRef.current?.moveTo(fitRegion([point], POSITION_RADIUS_M));
    }
  }

  return (
    <IconButton variant="floating" icon="locate" label={t('showPosition')} onPress={showPosition} />
  );
}
