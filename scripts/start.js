import { runCommand } from '../backend/cli/command.js';
import { ensureInstalled } from './lib/install.js';
import { buildWebIfStale } from './lib/webBuild.js';

await runCommand(async () => {
  await ensureInstalled();
  const { checkedSettings } = await import('../backend/cli/serve.js');
  // A bad setting is reported before the slow step.
  await checkedSettings();
  await buildWebIfStale();
  await import('../backend/server.js');
});
