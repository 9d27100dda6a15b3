import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/Card/Divider';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

/** A card of rows, with a hairline between its direct children. */
export function RowGroup({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.card },
}));
