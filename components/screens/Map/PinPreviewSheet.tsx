import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { WrapRow } from '@/components/Layout/WrapRow';
import { Sheet } from '@/components/Overlay/Sheet';
import { SiteStatusPill } from '@/components/screens/Map/SiteStatusPill';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/theme';
import type { Point } from '@/domain/geo/point';
import type { MapPin } from '@/domain/map/map-pin';
import { useDirectionText } from '@/hooks/map/useDirectionText';
import { usePinSummary } from '@/hooks/map/usePinSummary';

type PinPreviewSheetProps = {
  readonly pin: MapPin;
  /** The number of other pins under the same marker. */
  readonly extraCount: number;
  readonly position: Point | null;
  readonly onOpen: () => Promise<void>;
  readonly onZoom: () => void;
  readonly onListPins: () => void;
  readonly onClose: () => void;
};

export function PinPreviewSheet({
  pin,
  extraCount,
  position,
  onOpen,
  onZoom,
  onListPins,
  onClose,
}: PinPreviewSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const formatDirection = useDirectionText();
  const { title, detail } = usePinSummary(pin);
  return (
    <Sheet title={title} isModal={false} onClose={onClose}>
      <AppText color="secondary" numberOfLines={2} style={styles.detail}>
        {detail}
      </AppText>
      <WrapRow style={styles.facts}>
        {pin.layer === 'site' && <SiteStatusPill status={pin.variant} />}
        {position && (
          <AppText variant="captionStrong" color="accent">
            {t('fromYou', { direction: formatDirection(position, pin) })}
          </AppText>
        )}
      </WrapRow>
      {extraCount > 0 && (
        <RowGroup>
          <LinkRow icon="list" label={t('moreHere', { count: extraCount })} onPress={onListPins} />
        </RowGroup>
      )}
      <ButtonRow>
        <Button variant="secondary" icon="search" label={t('zoomIn')} onPress={onZoom} />
        <Button label={t(`open.${pin.layer}`)} onPress={onOpen} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: -SPACING.md },
  facts: { alignItems: 'center' },
});
