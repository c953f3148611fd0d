import { randomBytes, randomUUID } from 'node:crypto';
import { ok } from './fetchClient.js';

/** Headers that are enough for the server's checks, with random bytes up to `size`. They don't decode. */
const padded = (header, size) => Buffer.concat([header, randomBytes(size - header.length)]);
const hex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');

export function samplePng({ width = 8, height = 8, size = 200 } = {}) {
  const header = hex(
    '89504e470d0a1a0a 0000000d49484452 0000000000000000 0802000000 00000000 0000000049444154',
  );
  header.writeUInt32BE(width, 16);
  header.writeUInt32BE(height, 20);
  return padded(header, size);
}

export function sampleJpeg({ width = 8, height = 8, size = 200 } = {}) {
  const header = hex('ffd8 ffe000104a46494600010100000100010000 ffc0001108 00000000 03012200021101031101');
  header.writeUInt16BE(height, 25);
  header.writeUInt16BE(width, 27);
  return padded(header, size);
}

export const sampleM4a = ({ size = 200, brand = 'M4A ' } = {}) =>
  padded(Buffer.concat([hex('00000010'), Buffer.from(`ftyp${brand}`), hex('00000000')]), size);

export const sampleWebm = ({ size = 200 } = {}) => padded(hex('1a45dfa3 87 4282 84 7765626d'), size);

export function mediaForm(linkId, bytes) {
  const form = new FormData();
  form.append('linkId', linkId);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'sample.jpg');
  return form;
}

export const upload = (person, linkId, bytes) => person.post('/media', mediaForm(linkId, bytes));

export const sendText = async (person, linkId, text = 'Sample message') =>
  (await ok(person.put(`/messages/${randomUUID()}`, { linkId, kind: 'text', text }))).message;

/** Uploads the bytes, then sends the message. Gives the message. */
export async function sendPhoto(person, linkId, bytes = samplePng()) {
  const { mediaKey } = await ok(upload(person, linkId, bytes));
  return (await ok(person.put(`/messages/${randomUUID()}`, { linkId, kind: 'photo', mediaKey }))).message;
}
