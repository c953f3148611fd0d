import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import nodemailer from 'nodemailer';

const DEFAULT_SENDER = 'Coaching Plan <no-reply@localhost>';
const SMTP_TIMEOUTS = { connectionTimeout: 15_000, greetingTimeout: 15_000, socketTimeout: 30_000 };
const SAVED_MAIL_LIFE_MS = 86_400_000;
const SAVED_NAME = /^(\d+)-[\da-f-]{36}\.(eml|part)$/;

const mailDir = ({ dataDir }) => path.join(dataDir, 'mail');

// A saved mail can open an account, so only the server's user may read it.
async function save(dir, bytes) {
  const file = path.join(dir, `${Date.now()}-${randomUUID()}`);
  await mkdir(dir, { recursive: true, mode: 0o700 });
  await writeFile(`${file}.part`, bytes, { mode: 0o600 });
  await rename(`${file}.part`, `${file}.eml`);
}

/** Sends plain text by the operator's SMTP server or, with none set, saves it as an .eml file. */
export async function sendMail(settings, { to, subject, text }) {
  const transport = nodemailer.createTransport(
    settings.smtpUrl ? { url: settings.smtpUrl, ...SMTP_TIMEOUTS } : { streamTransport: true, buffer: true },
  );
  const from = settings.mailFrom ?? DEFAULT_SENDER;
  const sent = await transport.sendMail({ from, to: { address: to }, subject, text });
  if (!settings.smtpUrl) await save(mailDir(settings), sent.message);
}

/** Saved mail holds an address, so it isn't kept for long after its link has expired. */
export async function removeOldMail(settings, now = Date.now()) {
  const dir = mailDir(settings);
  const names = await readdir(dir).catch((error) => (error.code === 'ENOENT' ? [] : Promise.reject(error)));
  for (const name of names) {
    const savedAt = Number(SAVED_NAME.exec(name)?.[1]);
    if (now - savedAt > SAVED_MAIL_LIFE_MS) await rm(path.join(dir, name), { force: true });
  }
}
