import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/Text/AppText';

/** A long serial loses its middle, because units of one model differ at the end. */
export function SerialText({ serial }: { readonly serial: string }): ReactElement {
  return (
    <AppText variant="mono" numberOfLines={1} ellipsizeMode="middle" style={styles.serial}>
      {serial}
    </AppText>
  );
}

const styles = StyleSheet.create({ serial: { maxWidth: '100%' } });
