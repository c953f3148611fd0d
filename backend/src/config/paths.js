import path from 'node:path';

export const projectRoot = path.resolve(import.meta.dirname, '../../..');

/** Downloads and build stamps. Git ignores it, and it can be deleted at any time. */
export const cacheDir = path.join(projectRoot, '.cache');

export const webAppDir = path.join(projectRoot, 'mobileapp/dist');
