import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollBody } from '@/components/Layout/ScrollBody';

type SidePanelLayoutProps = {
  /** Cards that scroll on their own, to the right of `children`. */
  readonly panel: ReactNode;
  /** Fills the height, as a list does. */
  readonly children: ReactNode;
};

export function SidePanelLayout({ panel, children }: SidePanelLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.column}>{children}</View>
      {!!panel && (
        <View style={styles.column}>
          <ScrollBody>{panel}</ScrollBody>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
});
