// npm run simulate [-- --seeds COUNT] [-- --seed FIRST]
import { parseArgs } from 'node:util';
import { report, simulate } from './simulate.js';

const { values } = parseArgs({ options: { seed: { type: 'string' }, seeds: { type: 'string' } } });
const first = Number(values.seed ?? 1);
const count = Number(values.seeds ?? (values.seed ? 1 : 10_000));
if (![first, count].every(Number.isSafeInteger) || count < 1) {
  console.error('--seed and --seeds take whole numbers, and --seeds at least 1.');
  process.exit(2);
}

const totals = {};
let failed = 0;
for (let done = 1; done <= count; done += 1) {
  const seed = first + done - 1;
  const { violations, counts } = await simulate(seed);
  for (const [name, times] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + times;
  if (violations.length > 0) {
    failed += 1;
    console.error(report(seed, violations));
  }
  if (done % 1000 === 0) console.log(`${done} of ${count} seeds`);
}
console.table(totals);
console.log(`${count - failed} of ${count} seeds passed.`);
process.exitCode = failed > 0 ? 1 : 0;
