import { EmptyState, QueryFallback } from '../../components/EmptyState.js';
import { Notice } from '../../components/Notice.js';
import { PlanReader } from '../../components/PlanReader.js';
import { longDate } from '../../constants/dateWording.js';
import { useClientVersion } from '../../hooks/useClientPage.js';

function LivePlan({ client }) {
  const query = useClientVersion(client.id, client.planVersion);
  if (!query.data) return <QueryFallback query={query} />;
  const { plan } = query.data;
  return (
    <>
      <Notice
        tone="success"
        text={`Version ${plan.version} is live, since ${longDate(plan.effectiveFrom, client.today)}`}
      />
      <PlanReader plan={plan} />
    </>
  );
}

export function PlanTab({ detail: { client } }) {
  if (client.planVersion !== null) return <LivePlan client={client} />;
  return (
    <EmptyState
      icon="restaurant-outline"
      title="No plan yet"
      text={`${client.displayName} sees nothing until you publish one.`}
    />
  );
}
