import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScannableMacField } from '@/components/Asset/ScannableMacField';
import { ScanButton } from '@/components/Capture/ScanButton';
import { Card } from '@/components/Card/Card';
import { Section } from '@/components/Card/Section';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { Controlled } from '@/components/Input/Controlled';
import { NumberField } from '@/components/Input/NumberField';
import { TextField } from '@/components/Input/TextField';
import { ChannelField } from '@/components/screens/Wifi/ChannelField';
import { SignalField } from '@/components/screens/Wifi/SignalField';
import type { WifiFormValues } from '@/domain/assets/wifi-form';
import { WIFI_BANDS } from '@/domain/records/wifi-detail';
import { useApplyLabel } from '@/hooks/assets/useApplyLabel';

const BAND_OPTIONS = WIFI_BANDS.map((value) => ({ value, label: `${value} GHz` }));

/** Needs a `FormProvider` whose values include `WifiFormValues`. */
export function WifiFields(): ReactElement {
  const { t } = useTranslation('assets');
  const { control, setValue } = useFormContext<WifiFormValues>();
  const band = useWatch({ control, name: 'band' });
  const applyLabel = useApplyLabel();
  return (
    <>
      <Section title={t('section.wifi')}>
        <Card>
          <ScannableMacField isRequired />
          <Controlled control={control} name="ssid">
            {(input) => (
              <TextField
                {...input}
                isRequired
                label={t('wifi.ssid')}
                autoCapitalize="none"
                autoCorrect={false}
                trailing={<ScanButton label={t('wifi.ssid')} target="ssid" onScan={applyLabel} />}
              />
            )}
          </Controlled>
          <Controlled control={control} name="band">
            {(input) => (
              <ChoiceField
                {...input}
                isRequired
                label={t('wifi.band')}
                options={BAND_OPTIONS}
                onChange={(nextBand) => {
                  if (nextBand !== band) {
                    setValue('channel', null);
                    input.onChange(nextBand);
                  }
                }}
              />
            )}
          </Controlled>
          {band && (
            <Controlled control={control} name="channel">
              {({ value, onChange, error }) => (
                <ChannelField band={band} value={value} onChange={onChange} error={error} />
              )}
            </Controlled>
          )}
        </Card>
      </Section>
      <Section title={t('section.test')}>
        <Card>
          <Controlled control={control} name="signalDbm">
            {(input) => <SignalField {...input} isRequired label={t('wifi.signal')} />}
          </Controlled>
          <Controlled control={control} name="downMbps">
            {(input) => (
              <NumberField {...input} isRequired label={t('wifi.download')} unit="Mbps" />
            )}
          </Controlled>
          <Controlled control={control} name="upMbps">
            {(input) => <NumberField {...input} isRequired label={t('wifi.upload')} unit="Mbps" />}
          </Controlled>
        </Card>
      </Section>
    </>
  );
}
