import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { PickerField } from '@/components/Input/PickerField';
import { Sheet } from '@/components/Overlay/Sheet';
import { WIFI_CHANNELS, type WifiBand } from '@/domain/records/wifi-detail';

type ChannelFieldProps = {
  readonly band: WifiBand;
  readonly value: number | null;
  readonly onChange: (channel: number) => void;
  readonly error?: string;
};

export function ChannelField({ band, value, onChange, error }: ChannelFieldProps): ReactElement {
  const { t } = useTranslation('assets');
  const [isOpen, setIsOpen] = useState(false);

  function selectChannel(channel: number): void {
    onChange(channel);
    setIsOpen(false);
  }

  return (
    <PickerField
      isRequired
      label={t('wifi.channel')}
      placeholder={t('wifi.chooseChannel')}
      valueText={value === null ? null : String(value)}
      error={error}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <Sheet title={t('wifi.chooseChannel')} onClose={() => setIsOpen(false)}>
          <ChoiceField
            label={`${band} GHz`}
            options={WIFI_CHANNELS[band].map((channel) => ({
              value: channel,
              label: String(channel),
            }))}
            value={value}
            onChange={selectChannel}
          />
        </Sheet>
      )}
    </PickerField>
  );
}
