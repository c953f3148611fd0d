// The process that `startServerProcess` forks. It stops when its parent lets go of it.
import { openDatabase } from '../../src/config/database.js';
import { readSettings } from '../../src/config/settings.js';
import { startService } from '../../src/service.js';

const settings = { ...readSettings(process.env), ...JSON.parse(process.env.OVERRIDES) };
const database = await openDatabase(settings);
const service = await startService(settings);

process.on('message', () => process.send(process.resourceUsage().maxRSS * 1024));
process.once('disconnect', async () => {
  await service.stop();
  await database.close();
});
process.send({ url: service.url });
