import { Button } from '../../components/Button.js';
import { Screen } from '../../components/Screen.js';
import { TopBar } from '../../components/TopBar.js';
import { useAccount } from '../../hooks/useSession.js';
import { useSignOut } from '../../hooks/useSignOut.js';

export function SettingsScreen() {
  const { user } = useAccount();
  const { signOut } = useSignOut();
  return (
    <Screen header={<TopBar back title="Settings" subtitle={user.email} />}>
      <Button variant="outlined" label="Sign out" onPress={signOut} />
    </Screen>
  );
}
