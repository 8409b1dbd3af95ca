import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ProBenefits } from '../../components/ProBenefits';
import { Skeleton } from '../../components/Skeleton';
import { Column } from '../../components/Stack';
import { SPACING } from '../../components/theme/tokens';
import { createThemedStyles } from '../../components/theme/useTheme';
import { useIsOnline } from '../../hooks/useIsOnline';
import { STORE_NAMES } from '../../utils/billing/planLabels';
import type { RootScreenProps } from '../navigation/routes';
import { OfferCard } from './OfferCard';
import { PurchaseFooter } from './PurchaseFooter';
import { UpgradeHero } from './UpgradeHero';
import { usePlanSelection } from './usePlanSelection';

export function UpgradeScreen({ route }: RootScreenProps<'Upgrade'>): ReactElement {
  const { reason } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const selection = usePlanSelection(reason === 'seats');
  const { offers, reloadOffers, selectedOffer, selectProduct, currentProductId, otherStore } = selection;
  const [isScrolled, setIsScrolled] = useState(false);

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
      <PurchaseFooter selection={selection} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { padding: SPACING.lg },
  statusBarBackdrop: { position: 'absolute', width: '100%', backgroundColor: colors.heroStart },
}));
