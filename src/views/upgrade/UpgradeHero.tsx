import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeroCard } from '../../components/HeroCard';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SIZES, SPACING } from '../../components/theme/tokens';
import { Touchable } from '../../components/Touchable';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import type { RootStackParamList } from '../navigation/routes';

type UpgradeReason = RootStackParamList['Upgrade']['reason'];

const SUBTITLES: Record<UpgradeReason, string> = {
  pdf: 'Export this month as a PDF, and get every correction worked out for you.',
  corrections: 'Get every correction worked out for you, in the right order.',
  calculator: 'Dose any product, and see what else it changes.',
  seats: 'Add seats to share one logbook with your team.',
  archive: 'Get each month’s logbook by email, ready to file.',
  general: 'Get every correction worked out, and a PDF for the inspector.',
};

export function UpgradeHero({ reason }: { reason: UpgradeReason }): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const leaveScreen = useLeaveScreen();
  const restore = useRestorePurchases(leaveScreen);
  return (
    <HeroCard style={[styles.hero, { paddingTop: insets.top + SPACING.sm }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Row justify="space-between">
        <IconButton icon={X} label="Close" color="onHero" onPress={leaveScreen} />
        <Touchable
          aria-label="Restore purchases"
          disabled={restore.isRunning}
          onPress={() => restore.run()}
          style={styles.restore}
        >
          <Text variant="bodyStrong" color="onHero" maxFontSizeMultiplier={1.3}>
            {restore.isRunning ? 'Restoring…' : 'Restore'}
          </Text>
        </Touchable>
      </Row>
      <Column gap="sm" style={styles.heading}>
        <Text role="heading" variant="screenTitle" color="onHero">
          Clearwell Pro
        </Text>
        <Text color="onHeroMuted" maxFontSizeMultiplier={1.3}>
          {SUBTITLES[reason]}
        </Text>
      </Column>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.xs, borderRadius: 0, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xl },
  restore: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.md },
  heading: { paddingHorizontal: SPACING.lg },
});
