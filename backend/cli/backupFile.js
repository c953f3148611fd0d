// A backup is one gzip stream of entries. An entry is a kind byte and a BSON document.
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import mongoose from 'mongoose';
import { SetupError } from '../src/config/setupError.js';

const { BSON } = mongoose.mongo;

const SIGNATURE = Buffer.from('coachplan-backup-1\n');
const KIND = { header: 1, collection: 2, document: 3, end: 4 };
const ENTRY_HEAD_BYTES = 5;
const MAX_DOCUMENT_BYTES = 17 * 1024 * 1024;
const BLOCK_BYTES = 256 * 1024;

const DOCUMENT_MARK = Buffer.of(KIND.document);

const entry = (kind, bson) => Buffer.concat([Buffer.of(kind), bson]);

async function* encode(header, collections, tally) {
  yield Buffer.concat([SIGNATURE, entry(KIND.header, BSON.serialize(header))]);
  for await (const { rawDocuments, ...collection } of collections) {
    let block = [entry(KIND.collection, BSON.serialize(collection))];
    let size = 0;
    for await (const raw of rawDocuments) {
      block.push(DOCUMENT_MARK, raw);
      tally.documents += 1;
      size += raw.length;
      if (size < BLOCK_BYTES) continue;
      yield Buffer.concat(block);
      [block, size] = [[], 0];
    }
    yield Buffer.concat(block);
  }
  yield entry(KIND.end, BSON.serialize(tally));
}

/** Writes `collections`, each `{name, indexes, rawDocuments}`. `file` appears only when it is whole. */
export async function writeBackupFile(file, header, collections, signal) {
  const partial = `${file}.${process.pid}.partial`;
  const tally = { documents: 0 };
  try {
    const output = createWriteStream(partial, { mode: 0o600, flush: true });
    await pipeline(encode(header, collections, tally), createGzip({ level: 3 }), output, { signal });
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
  return tally;
}

async function* splitEntries(chunks) {
  let pending = Buffer.alloc(0);
  let signed = false;
  for await (const chunk of chunks) {
    pending = Buffer.concat([pending, chunk]);
    if (!signed) {
      if (pending.length < SIGNATURE.length) continue;
      if (!pending.subarray(0, SIGNATURE.length).equals(SIGNATURE))
        throw new Error('it is another kind of file');
      [pending, signed] = [pending.subarray(SIGNATURE.length), true];
    }
    while (pending.length >= ENTRY_HEAD_BYTES) {
      const size = pending.readUInt32LE(1);
      if (size > MAX_DOCUMENT_BYTES) throw new Error('it is damaged');
      if (pending.length <= size) break;
      yield { kind: pending[0], bson: pending.subarray(1, size + 1) };
      pending = pending.subarray(size + 1);
    }
  }
}

/**
 * Yields `{header}`, then each `{collection}` followed by its `{document, bytes}` entries. A file that is
 * damaged or cut short throws, though perhaps only at its end.
 */
export async function* readBackupFile(file) {
  const chunks = createGunzip({ chunkSize: BLOCK_BYTES });
  // A fault in either stream also surfaces in the loop below.
  pipeline(createReadStream(file), chunks).catch(() => {});
  let documents = 0;
  let promised = null;
  try {
    for await (const { kind, bson } of splitEntries(chunks)) {
      if (kind === KIND.document) {
        documents += 1;
        yield {
          document: BSON.deserialize(bson, { promoteValues: false, bsonRegExp: true }),
          bytes: bson.length,
        };
      } else if (kind === KIND.header) yield { header: BSON.deserialize(bson) };
      else if (kind === KIND.collection) yield { collection: BSON.deserialize(bson) };
      else promised = BSON.deserialize(bson).documents;
    }
    if (promised !== documents) throw new Error('it is cut short');
  } catch (cause) {
    const fault = cause.syscall
      ? `could not be read (${cause.code})`
      : `is not a whole backup (${cause.message})`;
    throw new SetupError(`${file} ${fault}. Nothing was changed.`, { cause });
  }
}
