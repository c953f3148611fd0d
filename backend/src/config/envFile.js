// Commands import this first, so that `.env` is read before any module looks at the environment.
import fs from 'node:fs';
import path from 'node:path';
import dotenv from 'dotenv';
import { projectRoot } from './paths.js';
import { strayLines } from './settings.js';

const file = path.join(projectRoot, '.env');
const text = fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : '';
dotenv.populate(process.env, dotenv.parse(text));

// A mistyped MONGO_URI would otherwise run the server on another database without a word.
for (const line of strayLines(text)) {
  console.error(`Line ${line} of .env is not NAME=value for any setting in docs/server.md.`);
}
