import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { INPUT_TEXT_STYLES, RADII, SIZES } from '../../components/theme/tokens';
import { createThemedStyles, useColors } from '../../components/theme/useTheme';

const LABEL = 'Find a property or pool';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row gap="sm" style={styles.box}>
      <Icon source={Search} size={18} color="textMuted" />
      <TextInput
        aria-label={LABEL}
        placeholder={LABEL}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.water}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={1.4}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon={X} label="Clear search" color="textMuted" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    padding: 0,
    ...INPUT_TEXT_STYLES.search,
    color: colors.text,
  },
}));
