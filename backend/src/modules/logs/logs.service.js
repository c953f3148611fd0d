// Reading a client's records.
import { LIMITS } from '@coachplan/domain';
import mongoose from 'mongoose';
import { ONE_BATCH, findAll, findByIds } from '../../store/defineModel.js';
import { oneAtATime } from '../../store/oneAtATime.js';
import { LogRecord, RECORD_FIELDS, inDates, recordId, toRecord } from './logs.model.js';

// A phone that is only this many changes behind never waits for those that read a whole history.
const FEW_CHANGES = 200;

async function readPage(epoch, clientId, after) {
  const found = await findAll(
    LogRecord,
    { clientId, change: { $gt: after } },
    {
      projection: { ...RECORD_FIELDS, change: 1 },
      sort: { change: 1 },
      limit: LIMITS.recordsPerPage + 1,
      // A change number that a failover could take back must never reach a cursor.
      readConcern: { level: 'majority' },
    },
  );
  const page = found.slice(0, LIMITS.recordsPerPage);
  return {
    records: page.map(toRecord),
    cursor: `${epoch}.${page.at(-1)?.change ?? after}`,
    more: found.length > page.length,
  };
}

const readLargePage = oneAtATime(readPage);

/** A page of the change feed. A cursor from another epoch reads from the start. */
export function changesAfter(epoch, client, cursor) {
  const after = cursor?.epoch === epoch ? cursor.change : 0;
  return (client.changeCount - after > FEW_CHANGES ? readLargePage : readPage)(epoch, client.id, after);
}

/** What a professional may see: body entries, and what was recorded on `versions`, their own. */
const visibleWith = (versions) => ({
  deleted: false,
  $or: [{ table: 'bodyEntry' }, { 'payload.planVersion': { $in: versions } }],
});

/** In order of date. */
export const visibleRecords = oneAtATime((clientId, versions, { from, to }) => {
  const filter = { ...inDates(clientId, from, to), ...visibleWith(versions) };
  return findAll(LogRecord, filter, { projection: RECORD_FIELDS, sort: { _id: 1 } });
});

export async function firstVisibleDate(clientId, versions) {
  const filter = { ...inDates(clientId), ...visibleWith(versions) };
  const [first] = await findAll(LogRecord, filter, { sort: { _id: 1 }, limit: 1 });
  return first?.payload.date ?? null;
}

/**
 * The ticks and day choices of many [{ clientId, from, to }], in one query. Gives a Map from each client
 * who has any to { versions, read() }: the plan versions that they name, and the records. Those stay
 * packed until read, since a whole practice's week as objects would double the server's heap.
 */
export async function progressRecords(periods) {
  if (periods.length === 0) return new Map();
  const $match = {
    $or: periods.map(({ clientId, from, to }) => inDates(clientId, from, to)),
    table: { $in: ['mealCheck', 'dayChoice'] },
    deleted: false,
  };
  const $group = {
    _id: '$clientId',
    versions: { $addToSet: '$payload.planVersion' },
    records: { $push: { table: '$table', opId: '$opId', payload: '$payload' } },
  };
  // `fieldsAsRaw` leaves an array's elements as bytes, so this makes one buffer a client.
  const $project = { versions: 1, packed: [{ records: '$records' }] };
  const options = { hint: '_id_', batchSize: ONE_BATCH, fieldsAsRaw: { packed: true } };
  const groups = await LogRecord.collection
    .aggregate([{ $match }, { $group }, { $project }], options)
    .toArray();
  const unpack = ([bytes]) => mongoose.mongo.BSON.deserialize(bytes).records;
  return new Map(groups.map(({ _id, versions, packed }) => [_id, { versions, read: () => unpack(packed) }]));
}

const intakeId = (clientId) => recordId(clientId, { table: 'intake', payload: {} });

/** { payload, storedAt }, or null. */
export const intakeOf = (clientId) => LogRecord.findOne({ _id: intakeId(clientId), deleted: false }).lean();

/** The Set of those clients who have filled in their intake. */
export async function clientsWithIntake(clientIds) {
  const intakes = await findByIds(LogRecord, clientIds.map(intakeId), { projection: { deleted: 1 } });
  return new Set(clientIds.filter((id) => intakes.get(intakeId(id))?.deleted === false));
}

export const eraseRecordsOf = (clientId) => LogRecord.deleteMany({ clientId });
