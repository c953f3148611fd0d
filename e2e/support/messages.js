import { button } from './controls.js';
import { ok } from './index.js';

export const MESSAGES = { path: '/app/messages' };

export const mine = (page) => page.getByRole('group', { name: 'Your message' });
export const theirs = (page) => page.getByRole('group', { name: 'Their message' });

/** The thread's newest page on the server, oldest first. */
export const storedMessages = async (person, link) =>
  (await ok(person.get(`/messages?linkId=${link.id}`))).messages.reverse();

export async function openThreadAsPro(openApp, pro, client, options) {
  const page = await openApp(pro, { path: `/app/clients/${client.id}`, ...options });
  await page.getByRole('tab', { name: /^Messages/ }).click();
  return page;
}

export async function write(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await button(page, 'Send').click();
}

/** A JPEG of noise, which compresses badly. */
export async function drawJpeg(page, width, height) {
  const base64 = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pixels = new ImageData(size.width, size.height);
      for (let at = 0, seed = 1; at < pixels.data.length; at += 1) {
        seed = (seed * 48271) % 2147483647;
        pixels.data[at] = at % 4 === 3 ? 255 : (seed & 64) * 4;
      }
      canvas.getContext('2d').putImageData(pixels, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.95).split(',')[1];
    },
    { width, height },
  );
  return Buffer.from(base64, 'base64');
}

export const PLACE_NAME = 'SAMPLE-PLACE';

/** The JPEG with EXIF that says "turn 90° clockwise", and a GPS block holding PLACE_NAME. */
export function withExif(jpeg) {
  const tiff = [
    '4d4d002a 00000008',
    '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
    '0001 001c 0007 0000000c 00000038 00000000',
  ];
  const bytes = Buffer.from(tiff.join('').replaceAll(' ', ''), 'hex');
  const segment = Buffer.concat([
    Buffer.from('\xff\xe1..Exif\0\0', 'latin1'),
    bytes,
    Buffer.from(PLACE_NAME),
  ]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

export async function attach(page, buffer, buttonName = 'Choose a photo') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name: 'sample.jpg', mimeType: 'image/jpeg', buffer });
}

export const shownSize = (photo) => photo.evaluate((image) => [image.naturalWidth, image.naturalHeight]);

/** The area of each media file in the browser, sorted: 'cache' or 'unsent'. */
export const filesOnDevice = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('cp-media').onsuccess = ({ target }) => {
          const keys = target.result.transaction('files').objectStore('files').getAllKeys();
          keys.onsuccess = () => resolve(keys.result.map(([, area]) => area));
          target.result.close();
        };
      }),
  );
