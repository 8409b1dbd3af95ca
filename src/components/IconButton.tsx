import type { ReactElement } from 'react';
import { Icon, type IconSource } from './Icon';
import { type ColorName, RADII, SIZES } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tonal' | 'outline';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.base, styles[variant]]}
    >
      <Icon
        source={icon}
        size={variant === 'outline' ? 20 : 24}
        color={color ?? (variant === 'tonal' ? 'primary' : 'text')}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { backgroundColor: colors.transparent },
  tonal: { backgroundColor: colors.primaryContainer },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
