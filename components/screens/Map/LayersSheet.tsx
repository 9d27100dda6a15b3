import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card/Card';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { SwitchRow } from '@/components/Card/SwitchRow';
import { WrapRow } from '@/components/Layout/WrapRow';
import { Sheet } from '@/components/Overlay/Sheet';
import { OfflineTilesSection } from '@/components/screens/Map/OfflineTilesSection';
import { SiteStatusPill } from '@/components/screens/Map/SiteStatusPill';
import { MAP_LAYER_ICONS } from '@/constants/map-style';
import { MAP_LAYERS } from '@/domain/map/map-pin';
import { JOB_STATUSES } from '@/domain/records/job';
import { useMapPreferences } from '@/hooks/map/useMapPreferences';
import type { TileDownload } from '@/hooks/map/useTileDownload';
import { useSyncStatus } from '@/hooks/useSyncStatus';

type LayersSheetProps = { readonly download: TileDownload; readonly onClose: () => void };

export function LayersSheet({ download, onClose }: LayersSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const [preferences, setPreferences] = useMapPreferences();
  const isOnline = useSyncStatus((status) => status.isOnline);
  return (
    <Sheet title={t('layers.title')} onClose={onClose}>
      <RowGroup>
        {MAP_LAYERS.map((layer) => (
          <SwitchRow
            key={layer}
            icon={MAP_LAYER_ICONS[layer]}
            label={t(`layers.${layer}`)}
            value={preferences[layer]}
            onChange={(isOn) => setPreferences({ ...preferences, [layer]: isOn })}
          />
        ))}
        <SwitchRow
          icon="earth-outline"
          label={t(isOnline ? 'layers.satellite' : 'layers.satelliteOffline')}
          value={preferences.satellite}
          onChange={(satellite) => setPreferences({ ...preferences, satellite })}
        />
      </RowGroup>
      <Section title={t('layers.legend')}>
        <Card>
          <WrapRow>
            {[...JOB_STATUSES, null].map((status) => (
              <SiteStatusPill key={String(status)} status={status} />
            ))}
          </WrapRow>
        </Card>
      </Section>
      <OfflineTilesSection download={download} />
    </Sheet>
  );
}
