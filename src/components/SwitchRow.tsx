import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconSource } from './Icon';
import { ListRow } from './ListRow';
import { RADII } from './theme/tokens';
import { createThemedStyles } from './theme/useTheme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that it is easy to hit with a wet thumb. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill, backgroundColor: colors.onHero },
}));
