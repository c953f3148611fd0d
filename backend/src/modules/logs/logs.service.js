// Reading a client's records.
import { LIMITS } from '@coachplan/domain';
import { findAll, findByIds } from '../../store/defineModel.js';
import { LogRecord, RECORD_FIELDS, inDates, recordId, toRecord } from './logs.model.js';

/** A page of the change feed. A cursor from another epoch reads from the start. */
export async function changesAfter(epoch, clientId, cursor) {
  const after = cursor?.epoch === epoch ? cursor.change : 0;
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

/** What a professional may see: body entries, and what was recorded on `versions`, their own. */
const visibleWith = (versions) => ({
  deleted: false,
  $or: [{ table: 'bodyEntry' }, { 'payload.planVersion': { $in: versions } }],
});

/** In order of date. */
export function visibleRecords(clientId, versions, { from, to }) {
  const filter = { ...inDates(clientId, from, to), ...visibleWith(versions) };
  return findAll(LogRecord, filter, { projection: RECORD_FIELDS, sort: { _id: 1 } });
}

export async function firstVisibleDate(clientId, versions) {
  const filter = { ...inDates(clientId), ...visibleWith(versions) };
  const [first] = await findAll(LogRecord, filter, { sort: { _id: 1 }, limit: 1 });
  return first?.payload.date ?? null;
}

/** For many [{ clientId, from, to }] in one query: a Map from each client to their ticks and day choices. */
export async function progressRecords(periods) {
  const byClient = new Map(periods.map(({ clientId }) => [clientId, []]));
  if (periods.length === 0) return byClient;
  const filter = {
    $or: periods.map(({ clientId, from, to }) => inDates(clientId, from, to)),
    table: { $in: ['mealCheck', 'dayChoice'] },
    deleted: false,
  };
  const projection = { _id: 0, clientId: 1, table: 1, opId: 1, payload: 1 };
  for (const record of await findAll(LogRecord, filter, { projection, hint: '_id_' })) {
    byClient.get(record.clientId).push(record);
  }
  return byClient;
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
