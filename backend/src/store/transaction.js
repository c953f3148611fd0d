import mongoose from 'mongoose';

const OPTIONS = {
  readConcern: { level: 'snapshot' },
  writeConcern: { w: 'majority', journal: true },
  timeoutMS: 8000,
};

/** Runs `work(session)`, again if it meets a conflict, and gives its result once that is on disk. */
export const inTransaction = (work) =>
  mongoose.connection.getClient().withSession((session) => session.withTransaction(work, OPTIONS));
