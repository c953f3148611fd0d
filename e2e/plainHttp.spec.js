import { launchOptions } from '../scripts/lib/browser.js';
import { audit } from './support/axe.js';
import { coachedClient, expect, ok, test } from './support/index.js';

// To the browser this name is another machine on the network, and so not a secure context.
const LAN_HOST = 'coachplan.test';
const { args, ...browser } = launchOptions();
test.use({
  launchOptions: {
    ...browser,
    args: [...args, '--no-proxy-server', `--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`],
  },
});

test('over plain HTTP on a local network the app works, and says that offline use needs HTTPS', async ({
  server,
  page,
}) => {
  const { client } = await coachedClient(server);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await page.goto(`http://${LAN_HOST}:${server.port}/`);
  expect(await page.evaluate(() => window.isSecureContext)).toBe(false);
  await audit(page, 'HTTPS');

  await page.getByRole('button', { name: 'Email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(client.email);
  await page.getByLabel('Password', { exact: true }).fill(client.password);
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: /^Breakfast/ }).click();
  await expect.poll(async () => (await ok(client.get('/logs/changes'))).records.length).toBe(1);
  expect(errors).toEqual([]);
});
