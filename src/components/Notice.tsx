import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { RADII, SPACING, type Tone, TONE_COLORS } from './theme/tokens';
import { useColors } from './theme/useTheme';

interface NoticeProps {
  tone?: Exclude<Tone, 'neutral'>;
  icon?: IconSource;
  title?: string;
  message?: string;
  /** Further lines, or small buttons. */
  children?: ReactNode;
}

export function Notice({ tone = 'primary', icon, title, message, children }: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const defaultIcon = tone === 'danger' || tone === 'warning' ? TriangleAlert : Info;
  return (
    <Column
      gap="sm"
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Row align="flex-start" style={styles.heading}>
        <Icon source={icon ?? defaultIcon} size={19} color={foreground} />
        <Column gap="none" fill>
          {title !== undefined && (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          )}
          {message !== undefined && (
            <Text variant="secondary" color={foreground}>
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.field, paddingHorizontal: 14, paddingVertical: SPACING.md },
  heading: { gap: 10 },
});
