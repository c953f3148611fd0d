import { byteLength, tidyPlan } from '@coachplan/domain';

/** Stands in for a text, to recognise it later without keeping it: its length and two 32-bit hashes. */
function fingerprint(text) {
  let [first, second] = [17, 19];
  for (let at = 0; at < text.length; at += 1) {
    const code = text.charCodeAt(at);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ code, 0x5bd1e995);
  }
  return `${text.length}:${first}:${second}`;
}

const forms = new WeakMap();

/** A plan as the server gets it: { tidy, print, bytes }. Equal plans have equal prints. */
export function sentForm(plan) {
  if (!forms.has(plan)) {
    const tidy = tidyPlan(plan);
    const json = JSON.stringify(tidy);
    forms.set(plan, { tidy, print: fingerprint(json), bytes: byteLength(json) });
  }
  return forms.get(plan);
}
