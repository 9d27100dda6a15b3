import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { ListRow } from '@/components/List/ListRow';
import { PinSymbol } from '@/components/Map/PinSymbol';
import { Sheet } from '@/components/Overlay/Sheet';
import { getPinAppearance } from '@/constants/map-style';
import type { MapPin } from '@/domain/map/map-pin';
import { usePinSummary } from '@/hooks/map/usePinSummary';

const PAGE_SIZE = 20;

type OpenPin = (pin: MapPin) => Promise<void>;

function PinRow({ pin, onOpen }: { readonly pin: MapPin; readonly onOpen: OpenPin }): ReactElement {
  const { title, detail } = usePinSummary(pin);
  return (
    <ListRow
      title={title}
      subtitle={detail}
      leading={<PinSymbol layer={pin.layer} {...getPinAppearance(pin)} />}
      onPress={() => onOpen(pin)}
    />
  );
}

type PinListSheetProps = {
  readonly pins: readonly MapPin[];
  readonly onOpen: OpenPin;
  readonly onClose: () => void;
};

export function PinListSheet({ pins, onOpen, onClose }: PinListSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const [limit, setLimit] = useState(PAGE_SIZE);
  return (
    <Sheet title={t('sameSpot', { count: pins.length })} onClose={onClose}>
      <RowGroup>
        {pins.slice(0, limit).map((pin) => (
          <PinRow key={pin.id} pin={pin} onOpen={onOpen} />
        ))}
        {pins.length > limit && (
          <LinkRow
            variant="action"
            label={t('showMore')}
            onPress={() => setLimit(limit + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
