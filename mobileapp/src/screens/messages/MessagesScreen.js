import { Screen } from '../../components/Screen.js';
import { SettingsButton } from '../../components/SettingsButton.js';
import { MessageThread } from '../../components/thread/MessageThread.js';
import { TopBar } from '../../components/TopBar.js';
import { useAccount } from '../../hooks/useSession.js';

export function MessagesScreen() {
  const { link } = useAccount();
  const header = (
    <TopBar title="Messages" subtitle={`With ${link.pro.displayName}`}>
      <SettingsButton />
    </TopBar>
  );
  return (
    <Screen scroll={false} header={header}>
      <MessageThread linkId={link.id} />
    </Screen>
  );
}
