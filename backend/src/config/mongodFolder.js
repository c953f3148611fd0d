import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { SetupError } from './setupError.js';

const MAX_LOG_BYTES = 10_000_000;

/** Writes beside `file` and then moves into place, so that a kill never leaves half a file. */
function writeWhole(file, text, moveIntoPlace) {
  const draft = `${file}.${randomUUID()}`;
  fs.writeFileSync(draft, text, { mode: 0o600, flush: true });
  try {
    moveIntoPlace(draft, file);
  } finally {
    fs.rmSync(draft, { force: true });
  }
}

function keepSecret(keyFile) {
  try {
    // Linking fails where renaming would replace, so two first starts agree on one secret.
    if (!fs.existsSync(keyFile)) writeWhole(keyFile, randomBytes(32).toString('hex'), fs.linkSync);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  }
  fs.chmodSync(keyFile, 0o600);
  return fs.readFileSync(keyFile, 'utf8').trim();
}

function prepare(dataDir) {
  fs.mkdirSync(path.join(dataDir, 'db/files'), { recursive: true, mode: 0o700 });
  const root = fs.realpathSync(path.join(dataDir, 'db'));
  fs.chmodSync(root, 0o700);
  const [dbPath, keyFile, portFile, logFile] = ['files', 'key', 'port', 'mongod.log'].map((name) =>
    path.join(root, name),
  );
  if (fs.statSync(logFile, { throwIfNoEntry: false })?.size > MAX_LOG_BYTES) fs.truncateSync(logFile);

  return {
    dbPath,
    keyFile,
    logFile,
    secret: keepSecret(keyFile),
    recordedPort: () => (fs.existsSync(portFile) && Number(fs.readFileSync(portFile, 'utf8'))) || null,
    recordPort: (port) => writeWhole(portFile, String(port), fs.renameSync),
  };
}

/** `DATA_DIR/db`, readable by its owner alone: mongod's files, secret, last port and log. */
export function openMongodFolder(dataDir) {
  try {
    return prepare(dataDir);
  } catch (cause) {
    throw new SetupError(`DATA_DIR must be a folder that can be written to: ${cause.message}`, { cause });
  }
}
