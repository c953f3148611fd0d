import { runCommand } from '../backend/cli/command.js';
import { ensureInstalled } from './lib/install.js';

await runCommand(async () => {
  await ensureInstalled();
  const { operate } = await import('../backend/cli/operator.js');
  await operate(process.argv.slice(2));
});
