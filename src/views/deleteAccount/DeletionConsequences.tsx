import Building from 'lucide-react-native/icons/building-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPendingCount } from '../../store/sync/selectors';
import type { DeletionSummary } from '../../utils/api/types';
import { STORE_NAMES } from '../../utils/billing/planLabels';
import { formatCount } from '../../utils/text';

/** More rows would bury the warnings below them. */
const MAX_LISTED_PROPERTY_COUNT = 10;

export function DeletionConsequences({
  summary,
  email,
}: {
  summary: DeletionSummary;
  email: string;
}): ReactElement {
  const { ownedProperties, sharedPropertyCount, renewingStore } = summary;
  const pendingCount = useAppSelector(selectPendingCount);
  const unlistedCount = ownedProperties.length - MAX_LISTED_PROPERTY_COUNT;
  const sharedText = `Readings you logged on ${formatCount(sharedPropertyCount, 'property', 'properties')} of other owners stay there, with your initials.`;
  return (
    <>
      <Section title="Deleted for good" footnote={sharedPropertyCount > 0 ? sharedText : undefined}>
        <ListGroup>
          <ListRow
            title="Your account"
            subtitle={email}
            leading={<IconTile icon={UserRound} tone="danger" />}
          />
          {ownedProperties
            .slice(0, MAX_LISTED_PROPERTY_COUNT)
            .map(({ id, name, poolCount, readingCount, memberCount }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={[
                  formatCount(poolCount, 'pool or spa', 'pools and spas'),
                  formatCount(readingCount, 'reading'),
                  memberCount > 0 && `access for ${formatCount(memberCount, 'member')}`,
                ]
                  .filter(Boolean)
                  .join(' · ')}
                leading={<IconTile icon={Building} tone="danger" />}
              />
            ))}
          {unlistedCount > 0 && (
            <ListRow
              title={formatCount(unlistedCount, 'more property', 'more properties')}
              subtitle="With all pools, readings and members"
              leading={<IconTile icon={Building} tone="danger" />}
            />
          )}
        </ListGroup>
      </Section>
      {pendingCount > 0 && (
        <Notice
          tone="danger"
          message={`${formatCount(pendingCount, 'pending change')} on this phone would be lost. Sync first.`}
        />
      )}
      {renewingStore && (
        <Notice
          tone="warning"
          title="Your subscription keeps billing"
          message={`Deleting the account doesn’t cancel it. Cancel it in ${STORE_NAMES[renewingStore]} first.`}
        />
      )}
    </>
  );
}
