// npm leaves package-lock.json out of a tarball, and takes the same content under another name.
import fs from 'node:fs';
import path from 'node:path';
import { projectRoot } from '../backend/src/config/paths.js';

const lockfile = path.join(projectRoot, 'package-lock.json');
const shrinkwrap = path.join(projectRoot, 'npm-shrinkwrap.json');

// In an unpacked tarball the shrinkwrap is the only lockfile, and stays.
if (fs.existsSync(lockfile)) {
  if (process.env.npm_lifecycle_event === 'prepack') fs.copyFileSync(lockfile, shrinkwrap);
  else fs.rmSync(shrinkwrap, { force: true });
}
