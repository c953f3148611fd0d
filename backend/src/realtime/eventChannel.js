import mongoose from 'mongoose';
import { coalesce } from '../store/coalesce.js';
import { defineModel } from '../store/defineModel.js';

const SocketEvent = defineModel('socketevents', { createdAt: Date }, [
  [{ createdAt: 1 }, { expireAfterSeconds: 60 }],
]);

// Events are hints, and the app catches up by itself, so they don't wait for the disk.
const HINT = { writeConcern: { w: 1 }, timeoutMS: 2500 };

/**
 * The collection as the Socket.IO adapter sees it. Events are written in order, so that "leave this
 * room" can't fall behind the room's next event. Other processes read them from the change stream,
 * so they are deleted at once and no message lingers here.
 */
export function eventChannel() {
  const collection = mongoose.connection.db.collection(SocketEvent.collection.name);
  const write = coalesce(async (events) => {
    await collection.insertMany(events, HINT);
    await collection.deleteMany({ _id: { $in: events.map(({ _id }) => _id) } }, HINT);
  });
  let lastWrite = Promise.resolve();

  return {
    watch: (pipeline, options) => collection.watch(pipeline, options),
    // The adapter holds back local delivery until this resolves, so it doesn't wait for the write.
    async insertOne(event) {
      const insertedId = new mongoose.mongo.ObjectId();
      lastWrite = write({ ...event, _id: insertedId }).catch(() => {});
      return { insertedId };
    },
    flushed: () => lastWrite,
  };
}
