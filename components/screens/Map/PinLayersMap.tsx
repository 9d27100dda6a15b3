import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ClusteredMap, type ClusteredMapProps } from '@/components/Map/ClusteredMap';
import { PinListSheet } from '@/components/screens/Map/PinListSheet';
import { PinPreviewSheet } from '@/components/screens/Map/PinPreviewSheet';
import type { MapPin } from '@/domain/map/map-pin';
import { tagRecord } from '@/domain/records/entities';
import { fitRegion } from '@/domain/map/viewport';
import { usePinRecord } from '@/hooks/map/usePinRecord';
import { useSiteOverlay } from '@/hooks/map/useSiteOverlay';
import { useRecord } from '@/hooks/useRecord';
import { useSession } from '@/hooks/useSession';
import { getRecordRoute } from '@/utils/get-record-route';

const PIN_ZOOM_RADIUS_M = 40;
const ZOOM_PADDING_FACTOR = 1.15;

type Preview = { readonly pin: MapPin; readonly markerPins: readonly MapPin[] };

type PinLayersMapProps = Pick<
  ClusteredMapProps,
  'mapRef' | 'indexes' | 'initialRegion' | 'position' | 'renderControls'
>;

/** The clustered map with a selection: the pin's preview, and its site's geofence and lines. */
export function PinLayersMap(props: PinLayersMapProps): ReactElement {
  const { store } = useSession();
  const isFocused = useIsFocused();
  const [selectedPin, setSelectedPin] = useState<MapPin | null>(null);
  const [preview, setPreview] = useState<Preview | null>(null);
  const [listedPins, setListedPins] = useState<readonly MapPin[] | null>(null);
  const selected = usePinRecord(selectedPin);
  const siteId = selected?.entity === 'site' ? selected.record.id : selected?.record.siteId;
  const overlay = useSiteOverlay(useRecord('site', siteId).data);

  function selectPin(pin: MapPin, markerPins: readonly MapPin[]): void {
    setSelectedPin(pin);
    setPreview({ pin, markerPins });
  }

  function deselectPin(): void {
    setSelectedPin(null);
    setPreview(null);
  }

  function zoomToPin(pin: MapPin): void {
    const radiusM = pin.layer === 'site' && overlay ? overlay.geofence.radiusM : PIN_ZOOM_RADIUS_M;
    props.mapRef.current?.moveTo(fitRegion([pin], radiusM, ZOOM_PADDING_FACTOR));
    setPreview(null);
  }

  async function openRecord({ layer, id }: MapPin): Promise<void> {
    const record = await store.findRecord(layer, id);
    setPreview(null);
    setListedPins(null);
    if (record) {
      router.navigate(getRecordRoute(tagRecord(layer, record)));
    }
  }

  return (
    <>
      <ClusteredMap
        {...props}
        overlay={overlay}
        selectedPinId={selectedPin?.id}
        onSelectPin={selectPin}
        onListPins={setListedPins}
        onDeselect={deselectPin}
      />
      {isFocused && preview && (
        <PinPreviewSheet
          pin={preview.pin}
          extraCount={preview.markerPins.length - 1}
          position={props.position ?? null}
          onOpen={() => openRecord(preview.pin)}
          onZoom={() => zoomToPin(preview.pin)}
          onListPins={() => setListedPins(preview.markerPins)}
          onClose={() => setPreview(null)}
        />
      )}
      {isFocused && listedPins && (
        <PinListSheet pins={listedPins} onOpen={openRecord} onClose={() => setListedPins(null)} />
      )}
    </>
  );
}
