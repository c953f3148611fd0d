import fs from 'node:fs';
import path from 'node:path';
import { projectRoot } from '../../backend/src/config/paths.js';
import { SetupError } from '../../backend/src/config/setupError.js';
import { runStep } from './programs.js';

function readJson(name) {
  const file = path.join(projectRoot, name);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file, 'utf8')) : null;
}

function checkNodeVersion() {
  const least = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(least, 'en', { numeric: true }) < 0) {
    throw new SetupError(`This needs Node.js ${least} or later, and this is ${process.versions.node}.`);
  }
}

/** npm writes its record of what is installed last, so an install that was cut short doesn't count. */
function isInstalled({ packages: wanted }) {
  const installed = readJson('node_modules/.package-lock.json')?.packages ?? {};
  return Object.entries(wanted).every(
    ([place, { version, optional, devOptional }]) =>
      !place.includes('node_modules/') ||
      (place in installed ? installed[place].version === version : optional || devOptional),
  );
}

/** Installs the locked dependencies unless they are there. Import what needs them only after this. */
export async function ensureInstalled() {
  checkNodeVersion();
  const lockfile = readJson('package-lock.json') ?? readJson('npm-shrinkwrap.json');
  if (lockfile && isInstalled(lockfile)) return;
  // The web build needs the development packages, whatever NODE_ENV says.
  const args = [lockfile ? 'ci' : 'install', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error'];
  await runStep('Installing dependencies (a minute or two)', 'npm', args);
}
