import { expect, offlineReady, test } from './support/index.js';

const emailButton = (page) => page.getByRole('button', { name: 'Email' });

test('the address of the server opens the app, which then opens with no signal', async ({ openApp }) => {
  const page = await openApp(null, { path: '/' });
  await expect(emailButton(page)).toBeVisible();
  await offlineReady(page);

  await page.context().setOffline(true);
  await page.goto('/app/a/screen/never/opened');
  await expect(emailButton(page)).toBeVisible();
});
