import type { ReactElement } from 'react';
import { RoleRequiredScreen } from '../../components/RoleRequiredScreen';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { usePoolContext } from '../../hooks/usePoolContext';
import type { RootScreenProps } from '../navigation/routes';
import { IncidentForm } from './IncidentForm';
import { IncidentResponse } from './IncidentResponse';

/** Reports a contamination, or guides the response to the one that is active. */
export function IncidentScreen({ route }: RootScreenProps<'Incident'>): ReactElement {
  const context = usePoolContext(route.params.poolId);
  if (!context) {
    return <UnavailableScreen recordName="pool" />;
  }
  if (context.summary.activeIncident) {
    return <IncidentResponse context={context} incident={context.summary.activeIncident} />;
  }
  return context.role === 'viewer' ? (
    <RoleRequiredScreen requiredRole="editor" title="Report contamination" />
  ) : (
    <IncidentForm context={context} />
  );
}
