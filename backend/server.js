import { runCommand } from './cli/command.js';
import { checkedSettings, printReady, serveWhile } from './cli/serve.js';

await runCommand(async () => {
  const settings = await checkedSettings();
  await serveWhile(settings, async (service, stopped) => {
    await printReady(service.url, settings);
    await stopped;
  });
});
