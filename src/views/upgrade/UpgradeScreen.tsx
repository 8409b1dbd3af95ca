import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { LegalLinks } from '../../components/LegalLinks';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ProBenefits } from '../../components/ProBenefits';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { ScreenFooter } from '../../components/ScreenFooter';
import { Skeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SIZES, SPACING } from '../../components/theme/tokens';
import { createThemedStyles } from '../../components/theme/useTheme';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { usePlatform } from '../../hooks/usePlatform';
import { useToast } from '../../hooks/useToast';
import { type PurchaseOutcome, purchasePlan } from '../../store/billing/thunks';
import { formatPeriod, STORE_NAMES } from '../../utils/billing/planLabels';
import type { RootScreenProps } from '../navigation/routes';
import { OfferCard } from './OfferCard';
import { PurchaseNotice } from './PurchaseNotice';
import { UpgradeHero } from './UpgradeHero';
import { usePlanSelection } from './usePlanSelection';

export function UpgradeScreen({ route }: RootScreenProps<'Upgrade'>): ReactElement {
  const { reason } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const leaveScreen = useLeaveScreen();
  const isOnline = useIsOnline();
  const { billing } = usePlatform();
  const { offers, reloadOffers, selectedOffer, selectProduct, currentProductId, otherStore } =
    usePlanSelection(reason === 'seats');
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const [isScrolled, setIsScrolled] = useState(false);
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
    <Column gap="none" fill>
      <ScrollView
        bounces={false}
        scrollEventThrottle={50}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.sm)}
      >
        <UpgradeHero reason={reason} />
        <Column style={styles.content}>
          <ProBenefits />
          <OfflineNotice action="subscribe" />
          {otherStore && (
            <Notice
              message={`Your plan is billed through ${STORE_NAMES[otherStore]}. Change it there, so that you aren’t billed twice.`}
            />
          )}
          {offers === null && <Skeleton cardCount={2} cardHeight={76} />}
          {offers?.length === 0 && isOnline && (
            <Notice tone="warning" title="Plans couldn’t be loaded from the store">
              <Button label="Try again" variant="outline" size="small" onPress={reloadOffers} />
            </Notice>
          )}
          <Column gap="sm">
            {offers?.map((offer) => (
              <OfferCard
                key={offer.productId}
                offer={offer}
                isCurrent={offer.productId === currentProductId}
                isSelected={offer === selectedOffer}
                onPress={() => selectProduct(offer.productId)}
              />
            ))}
          </Column>
        </Column>
      </ScrollView>
      {isScrolled && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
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
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { padding: SPACING.lg },
  statusBarBackdrop: { position: 'absolute', width: '100%', backgroundColor: colors.heroStart },
  // The links keep their touch targets, which overlap the space around them.
  renewalTerms: { marginBottom: -SPACING.lg },
  legalLinks: { minHeight: SIZES.touchTarget, marginBottom: -SPACING.md },
}));
