import { createHash } from 'node:crypto';

/** The same seed gives the same run. */
export function createRandom(seed) {
  let block = Buffer.from(String(seed));
  let at = Infinity;

  function bytes(count) {
    if (at + count > block.length) {
      block = createHash('shake256', { outputLength: 1024 }).update(block).digest();
      at = 0;
    }
    return block.subarray(at, (at += count));
  }

  const below = (limit) => bytes(4).readUInt32BE() % limit;

  return {
    below,
    chance: (share) => below(10_000) < share * 10_000,
    pick: (items) => items[below(items.length)],
    /** A key of `weights`, as often as its value says. */
    weighted(weights) {
      let left = below(Object.values(weights).reduce((sum, weight) => sum + weight));
      return Object.keys(weights).find((key) => (left -= weights[key]) < 0);
    },
    id: () =>
      bytes(15)
        .toString('hex')
        .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
  };
}
