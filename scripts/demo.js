import { runCommand } from '../backend/cli/command.js';
import { ensureInstalled } from './lib/install.js';
import { buildWebIfStale } from './lib/webBuild.js';

await runCommand(async () => {
  await ensureInstalled();
  const { serveDemo } = await import('../backend/cli/demo/demo.js');
  await serveDemo(buildWebIfStale);
});
