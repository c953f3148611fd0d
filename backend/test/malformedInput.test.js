// Each route's working request, damaged in seeded ways, must never get a server error.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { outcome, useTestServer } from './support/index.js';
import { ROUTES, ROUTE_SETTINGS, requestOf } from './support/routeTable.js';
import { buildScene } from './support/scene.js';

const RUNS = { seed: 20270106, numRuns: 40, endOnFailure: true };
const DEEP = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;

const server = useTestServer(ROUTE_SETTINGS);

const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '$ne',
  '__proto__',
  'constructor',
  '0000-00-00',
  '9999-12-31',
  '-1',
  '1e999',
  'x'.repeat(5000),
];
const oddValue = fc.oneof(
  fc.constantFrom(...ODD_TEXTS),
  fc.constantFrom(
    undefined,
    null,
    true,
    0,
    -1,
    1.5,
    2 ** 53,
    1e308,
    [],
    [[]],
    {},
    { $gt: '' },
    { toString: 1 },
    { length: 1 },
  ),
  fc.jsonValue({ maxDepth: 2 }),
);
const oddSegment = fc.oneof(
  fc.constantFrom(...ODD_TEXTS).map((text) => encodeURIComponent(text.toWellFormed())),
  fc.constantFrom('%', '%E0%A4%A', '9'.repeat(40)),
);

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? [[], ...Object.entries(value).flatMap(([key, inner]) => pathsIn(inner).map((path) => [key, ...path]))]
    : [[]];

function replaceAt(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceAt(value[key], rest, replacement);
  return copy;
}

function damagedPaths(path, pattern) {
  const [address, query = ''] = path.split('?');
  const segments = address.split('/');
  const inParameters = pattern
    .split('/')
    .flatMap((part, at) =>
      part.startsWith(':') ? oddSegment.map((odd) => `${segments.with(at, odd).join('/')}?${query}`) : [],
    );
  const pairs = query.split('&');
  const inQuery = pairs.map((pair, at) => {
    const [name] = pair.split('=');
    const forms = (odd) => [`${name}=${odd}`, `${pair}&${name}=${odd}`, `${name}[$ne]=${odd}`];
    return fc
      .tuple(oddSegment, fc.nat(2))
      .map(([odd, form]) => `${address}?${pairs.with(at, forms(odd)[form]).join('&')}`);
  });
  return fc.oneof(...inParameters, ...inQuery);
}

function damagedForms(form) {
  const oddFile = fc.uint8Array({ maxLength: 40 }).map((bytes) => new Blob([bytes]));
  const cutFile = fc.nat(60).map((length) => form.get('file').slice(0, length));
  const name = fc.constantFrom(...form.keys(), 'linkId[$ne]', '__proto__');
  const value = fc.oneof(fc.constantFrom(...ODD_TEXTS), oddFile, cutFile);
  return fc.tuple(name, value, fc.constantFrom('set', 'append')).map(([field, odd, change]) => {
    const damaged = new FormData();
    form.forEach((kept, key) => damaged.set(key, kept));
    damaged[change](field, odd);
    return damaged;
  });
}

function damagedRequests({ path, body }, pattern) {
  const damagedAddress = damagedPaths(path, pattern).map((odd) => ({ path: odd, body }));
  if (!body) return damagedAddress;
  if (body instanceof FormData) return damagedForms(body).map((form) => ({ path, body: form }));
  const damagedField = fc
    .tuple(fc.constantFrom(...pathsIn(body)), oddValue)
    .map(([at, odd]) => ({ path, body: JSON.stringify(replaceAt(body, at, odd)) }));
  return fc.oneof({ arbitrary: damagedField, weight: 4 }, { arbitrary: damagedAddress, weight: 1 });
}

const UNREADABLE = [
  [undefined],
  ['{"cut": '],
  [DEEP],
  [`{"ops":[${DEEP}],"plan":${DEEP},"email":${DEEP}}`],
  ['{"__proto__":{"role":"pro"}}'],
  [new Uint8Array([0xff, 0xfe, 0x00])],
  ['{}', { 'content-type': 'text/plain' }],
  ['{}', { 'content-type': 'application/json; charset=latin9' }],
  ['{}', { 'content-encoding': 'gzip' }],
  ['--x\r\ncut', { 'content-type': 'multipart/form-data; boundary=x' }],
  ['{}', { 'content-type': 'multipart/form-data' }],
];

let scene;

for (const row of ROUTES) {
  test(`${row.route} answers malformed input without a server error`, async () => {
    const current = scene ?? (await buildScene(server));
    scene = row.endsScene ? null : current;
    const caller = row.access.client === 403 ? current.pro : current.client;
    const good = requestOf(row, current);

    async function check(path, body, headers) {
      const answer = await caller.request(good.method, path, body, headers);
      assert.ok(answer.status < 500, `${path} got ${await outcome(answer)}`);
      if (answer.status >= 400) assert.match(answer.body.error.message, /\w/);
    }

    const damaged = damagedRequests(good, row.route.split(' ')[1]);
    await fc.assert(
      fc.asyncProperty(damaged, ({ path, body }) => check(path, body)),
      RUNS,
    );
    for (const [body, headers] of good.method === 'GET' ? [] : UNREADABLE)
      await check(good.path, body, headers);
  });
}

test('an unknown address is a 404 in the usual shape', async () => {
  assert.equal(await outcome(server.api.get('/nowhere')), '404 not_found');
});
