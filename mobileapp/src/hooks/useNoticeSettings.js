import { useStoredValue } from './useStoredValue.js';

const ALL_ON = { plan: true, messages: true };

/** Which notices this phone shows: { plan, messages, set(kind, on) }. */
export function useNoticeSettings() {
  const [stored, save] = useStoredValue('preferences/notices');
  const settings = { ...ALL_ON, ...stored };
  return { ...settings, set: (kind, on) => save({ ...settings, [kind]: on }) };
}
