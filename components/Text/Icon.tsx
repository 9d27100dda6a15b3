import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { IconName } from '@/constants/icon-name';
import type { ColorName } from '@/constants/theme';
import { useColors } from '@/hooks/theme/useColors';

type IconProps = { readonly name: IconName; readonly size?: number; readonly color?: ColorName };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'icon' }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
