import { Card } from '../../components/Card.js';
import { QueryFallback } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { SettingsButton } from '../../components/SettingsButton.js';
import { Text } from '../../components/Text.js';
import { TopBar } from '../../components/TopBar.js';
import { useApiQuery } from '../../hooks/useApi.js';

export function ClientsScreen() {
  const query = useApiQuery('/pro/clients');
  return (
    <Screen
      wide
      header={
        <TopBar title="Clients">
          <SettingsButton />
        </TopBar>
      }
    >
      {query.data?.clients.map((client) => (
        <Card key={client.id}>
          <Text variant="cardTitle">{client.displayName}</Text>
        </Card>
      )) ?? <QueryFallback query={query} />}
    </Screen>
  );
}
