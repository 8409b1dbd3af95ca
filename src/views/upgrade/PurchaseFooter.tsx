import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { LegalLinks } from '../../components/LegalLinks';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Text } from '../../components/Text';
import { SIZES, SPACING } from '../../components/theme/tokens';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { usePlatform } from '../../hooks/usePlatform';
import { useToast } from '../../hooks/useToast';
import { type PurchaseOutcome, purchasePlan } from '../../store/billing/thunks';
import { formatPeriod, STORE_NAMES } from '../../utils/billing/planLabels';
import { PurchaseNotice } from './PurchaseNotice';
import type { PlanSelection } from './usePlanSelection';

/** The button that buys the selected plan, with its outcome and the renewal terms. */
export function PurchaseFooter({ selection }: { selection: PlanSelection }): ReactElement {
  const { selectedOffer, currentProductId, otherStore } = selection;
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const leaveScreen = useLeaveScreen();
  const { billing } = usePlatform();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  const purchase = useAsyncAction(async (productId: string) => {
    setOutcome(null);
    const result = await dispatch(purchasePlan(productId));
    setOutcome(result);
    if (result.status === 'active' || result.status === 'deferred') {
      showToast(result.status === 'active' ? 'Your plan is active' : 'Your plan changes at the next renewal');
      leaveScreen();
    }
  });
  const canPurchase =
    isOnline && !otherStore && selectedOffer && selectedOffer.productId !== currentProductId;

  return (
    <ScreenFooter bottomInset={insets.bottom}>
      <PurchaseNotice outcome={outcome} />
      <RequestErrorNotice error={purchase.error} />
      <Button
        label={currentProductId ? 'Change plan' : 'Subscribe'}
        isDisabled={!canPurchase}
        isLoading={purchase.isRunning}
        onPress={() => selectedOffer && purchase.run(selectedOffer.productId)}
      />
      {selectedOffer && (
        <Text
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.renewalTerms}
        >
          Renews at {selectedOffer.price} every {formatPeriod(selectedOffer.period)} until you cancel in{' '}
          {STORE_NAMES[billing.store]}, at least a day before it renews.
        </Text>
      )}
      <View style={styles.legalLinks}>
        <LegalLinks />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  // The links keep their touch targets, which overlap the space around them.
  renewalTerms: { marginBottom: -SPACING.lg },
  legalLinks: { minHeight: SIZES.touchTarget, marginBottom: -SPACING.md },
});
