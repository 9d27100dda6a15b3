import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import type { IconName } from '@/constants/icon-name';
import { RADII } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { getInitials } from '@/utils/get-initials';

type AvatarProps = ({ readonly name: string } | { readonly icon: IconName }) & {
  readonly size?: number;
};

/** A tinted circle with a person's initials or an icon. */
export function Avatar({ size = 44, ...subject }: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {'icon' in subject ? (
        <Icon name={subject.icon} size={size / 2} />
      ) : (
        <AppText
          variant="rowTitle"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size / 2 }}
        >
          {getInitials(subject.name)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.accentTint,
  },
}));
