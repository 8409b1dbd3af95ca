import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeroCard } from '../../components/HeroCard';
import { LegalLinks } from '../../components/LegalLinks';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { ProBenefits } from '../../components/ProBenefits';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useHasPro } from '../../hooks/useHasPro';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../hooks/usePlatform';
import { useRestorePurchases } from '../../hooks/useRestorePurchases';
import { useTimeContext } from '../../hooks/useTimeContext';
import { useToast } from '../../hooks/useToast';
import { selectEntitlement } from '../../store/session/selectors';
import { describeEntitlement, getPlanName, STORE_NAMES } from '../../utils/billing/planLabels';
import { getActiveEntitlement } from '../../utils/billing/plans';
import type { RootScreenProps } from '../navigation/routes';

export function SubscriptionScreen({ navigation }: RootScreenProps<'Subscription'>): ReactElement {
  const { billing } = usePlatform();
  const showToast = useToast();
  const timeContext = useTimeContext();
  const isOnline = useIsOnline();
  const hasPro = useHasPro(null);
  const restore = useRestorePurchases();
  const entitlement = useAppSelector(selectEntitlement);
  const active = getActiveEntitlement(entitlement, timeContext.now.at);
  const openPlans = (): void => navigation.navigate('Upgrade', { reason: 'general' });
  const openStore = (): void =>
    void billing.openManagement().catch(() => showToast('The store couldn’t be opened', 'error'));

  return (
    <Screen
      title="Subscription"
      footer={
        !active && (
          <Button label={entitlement?.proUntil ? 'Renew Pro' : 'Upgrade to Pro'} onPress={openPlans} />
        )
      }
    >
      <HeroCard>
        <Text variant="secondary" color="onHeroMuted">
          Your plan
        </Text>
        <Text variant="screenTitle" color="onHero">
          {active ? getPlanName(active.seatLimit) : 'Free'}
        </Text>
        <Text variant="bodyStrong" color="onHeroMuted">
          {entitlement?.proUntil
            ? describeEntitlement(entitlement, timeContext)
            : 'Logging, trends and safety warnings'}
        </Text>
      </HeroCard>
      <OfflineNotice action="change or restore your plan" />
      {active && !hasPro && (
        <Notice
          tone="warning"
          title="Connect to confirm Pro"
          message="Pro works for 7 days without a connection, and returns at the next sync."
        />
      )}
      {!active && entitlement?.proUntil && (
        <Notice message="All your readings and members are kept. PDF export, corrections and most calculator products are locked." />
      )}
      <Section title={active ? 'Included' : 'With Pro'}>
        <Card>
          <ProBenefits />
        </Card>
      </Section>
      <Section footnote={active?.store ? `Billed through ${STORE_NAMES[active.store]}.` : undefined}>
        <ListGroup>
          {active && <ListRow title="Change plan" icon={ArrowLeftRight} onPress={openPlans} />}
          {active?.store === billing.store && (
            <ListRow title="Manage or cancel" icon={ExternalLink} onPress={openStore} />
          )}
          <ListRow
            title={restore.isRunning ? 'Restoring…' : 'Restore purchases'}
            icon={RotateCcw}
            trailing={null}
            isDisabled={!isOnline || restore.isRunning}
            onPress={restore.run}
          />
        </ListGroup>
      </Section>
      <LegalLinks />
    </Screen>
  );
}
