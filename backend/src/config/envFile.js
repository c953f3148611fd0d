// Commands import this first, so that `.env` is read before any module looks at the environment.
import path from 'node:path';
import dotenv from 'dotenv';
import { projectRoot } from './paths.js';

dotenv.config({ path: path.join(projectRoot, '.env'), quiet: true });
