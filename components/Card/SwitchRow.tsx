import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { useRowStyles } from '@/components/Card/row-styles';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icon-name';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

type SwitchRowProps = {
  readonly label: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly icon?: IconName;
};

/** The whole row is the switch, so that a gloved thumb can hit it. */
export function SwitchRow({ label, value, onChange, icon }: SwitchRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      {icon && <Icon name={icon} />}
      <AppText style={rowStyles.body}>{label}</AppText>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.round, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.icon },
  thumb: { width: 24, height: 24, borderRadius: RADII.round, backgroundColor: colors.onFill },
}));
