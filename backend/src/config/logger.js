import pino from 'pino';
import { LOG_LEVELS } from './settings.js';

/** Drivers and parsers quote the offending data in their messages and attach it to their errors. */
function withoutUserData(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: error.code,
    message: error.message.replace(/\{.*\}|".*"|`.*`|\S+@\S+/gs, '[hidden]'),
    stack: error.stack?.match(/^ +at .*$/gm)?.join('\n'),
  };
}

const level = process.env.LOG_LEVEL?.trim().toLowerCase();

export const logger = pino({
  // A wrong level is reported by readSettings, as any other setting is.
  level: LOG_LEVELS.includes(level) ? level : 'info',
  base: { pid: process.pid },
  timestamp: pino.stdTimeFunctions.isoTime,
  serializers: { err: withoutUserData },
});
