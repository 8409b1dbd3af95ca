import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { createThemedStyles } from './theme/useTheme';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button for a choice that needs an explanation. */
export function OptionCard({
  title,
  subtitle,
  trailing,
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      hasPadding={false}
      onPress={onPress}
      style={isSelected ? styles.selected : styles.unselected}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={
          <Icon
            source={isSelected ? CircleCheck : Circle}
            size={24}
            color={isSelected ? 'primary' : 'textMuted'}
          />
        }
        trailing={trailing}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selected: { borderWidth: 2, borderColor: colors.primary },
  unselected: { padding: 1 },
}));
