import { LIMITS } from '@coachplan/domain';
import { fileTypeFromBuffer } from 'file-type';
import { imageSize } from 'image-size';
import { badRequest, tooLarge } from '../../errors.js';

const FORMATS = {
  jpg: { kind: 'photo', contentType: 'image/jpeg' },
  png: { kind: 'photo', contentType: 'image/png' },
  m4a: { kind: 'voice', contentType: 'audio/mp4' },
  // Android's recorder and Safari's give an M4A the general MP4 brand.
  mp4: { kind: 'voice', contentType: 'audio/mp4' },
  webm: { kind: 'voice', contentType: 'audio/webm' },
};

export const badFile = (message) => badRequest(message, { file: message });

export const fileTooLarge = () =>
  tooLarge(
    `A photo can be at most ${LIMITS.photoBytes / 1e6} MB, and a voice note ${LIMITS.voiceBytes / 1e6} MB`,
  );

function longestSide(bytes) {
  try {
    const { width, height } = imageSize(bytes);
    return Math.max(width, height);
  } catch {
    throw badFile('That photo is damaged');
  }
}

/** What a file is by its bytes, { kind, contentType }, if it is within that kind's limits. */
export async function inspect(bytes) {
  const type = await fileTypeFromBuffer(bytes).catch(() => null);
  const format = FORMATS[type?.ext];
  if (!format) throw badFile('Send a JPEG or PNG photo, or an M4A or WebM voice note');
  const isPhoto = format.kind === 'photo';
  if (bytes.length > (isPhoto ? LIMITS.photoBytes : LIMITS.voiceBytes)) throw fileTooLarge();
  if (isPhoto && longestSide(bytes) > LIMITS.photoPixels) {
    throw tooLarge(`A photo can be at most ${LIMITS.photoPixels} px on its longer side`);
  }
  return format;
}
