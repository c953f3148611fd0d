import { expect } from '@playwright/test';
import { ok } from '../../backend/test/support/index.js';
import { button } from './controls.js';

export const editorPath = (client) => `/app/clients/${client.id}/edit`;

export const draftOf = async (pro, client) => (await ok(pro.get(`/pro/clients/${client.id}/draft`))).plan;
export const livePlanOf = async (client) => (await ok(client.get('/plan'))).plan;

export const draftSaved = (page) => expect(page.getByText(/^Draft saved/)).toBeVisible();
export const savedOnDevice = (page) => expect(page.getByText(/^Saved on this device/)).toBeVisible();

/** Types each text into whichever field has the focus, with Enter between them. */
export const typeThrough = (page, ...texts) => page.keyboard.type(texts.join('\n'));

export async function chooseFromMenu(page, partName, action) {
  await button(page, `Options for ${partName}`).click();
  await button(page.getByRole('dialog'), action).click();
}

export async function reviewAndPublish(page) {
  await button(page, /^Review/).click();
  await button(page, 'Publish').click();
  await expect(page.getByText(/^Version \d+ is live for/)).toBeVisible();
}
