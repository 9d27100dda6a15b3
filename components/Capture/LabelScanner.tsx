import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { IconButton } from '@/components/Button/IconButton';
import { LiveCamera } from '@/components/Capture/LiveCamera';
import { RefusedReadBanner } from '@/components/Capture/RefusedReadBanner';
import { ScanReticle } from '@/components/Capture/ScanReticle';
import { Card } from '@/components/Card/Card';
import { TextField } from '@/components/Input/TextField';
import { SPACING } from '@/constants/theme';
import { readTypedValue } from '@/domain/labels/typed-value';
import type { ScanTarget } from '@/domain/labels/label';
import { useLabelReader, type LabelHandler } from '@/hooks/capture/useLabelReader';

type LabelScannerProps = { readonly target?: ScanTarget; readonly onLabel: LabelHandler };

function ActiveScanner({ target = 'serial', onLabel }: LabelScannerProps): ReactElement {
  const { t } = useTranslation('capture');
  const { refusedRead, handleFrame, submitLabel } = useLabelReader(onLabel);
  const [text, setText] = useState('');
  // A small phone has no room for the banner and the input above the keyboard.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isBlank = text.trim() === '';

  async function submitText(): Promise<void> {
    if (!isBlank && (await submitLabel(readTypedValue(text, target))) === 'accepted') {
      setText('');
    }
  }

  return (
    <View style={styles.scanner}>
      <LiveCamera
        guidance={t(`scan.guidance.${target}`)}
        failureMessage={t('scan.failed.message')}
        onBarcode={handleFrame}
      >
        <ScanReticle />
      </LiveCamera>
      {refusedRead && !isKeyboardVisible && (
        <RefusedReadBanner
          {...refusedRead}
          target={target}
          onOverrule={(barcode) => submitLabel({ serial: barcode, barcode })}
        />
      )}
      <Card style={styles.entry}>
        <TextField
          isMono
          label={t(`scan.typed.${target}`)}
          autoCapitalize={target === 'ssid' ? 'none' : 'characters'}
          enterKeyHint="go"
          value={text}
          onChange={setText}
          onSubmitEditing={submitText}
          trailing={
            <IconButton
              variant="tinted"
              icon="arrow-forward"
              label={t('scan.submit')}
              isDisabled={isBlank}
              onPress={submitText}
            />
          }
        />
      </Card>
    </View>
  );
}

/** Mounted only while its screen is focused, which frees the camera and resets the reader. */
export function LabelScanner(props: LabelScannerProps): ReactElement | null {
  return useIsFocused() ? <ActiveScanner {...props} /> : null;
}

const styles = StyleSheet.create({
  scanner: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  entry: { padding: SPACING.md },
});
