import { pipeline } from 'node:stream/promises';
import { ApiError } from '../../errors.js';
import { requireOwnMedia, storeMedia, streamMedia } from './media.service.js';

const UNSATISFIABLE = -1;

export async function postMedia(req, res) {
  res.status(201).json({ mediaKey: await storeMedia(req.input.linkId, req.user.id, req.readUpload) });
}

/** The one range asked for. Several, or a header that can't be read, get the whole file, as HTTP allows. */
function chosenRange(req, res, length) {
  const ranges = req.range(length, { combine: true });
  if (ranges === UNSATISFIABLE) {
    res.set('Content-Range', `bytes */${length}`);
    throw new ApiError(416, 'bad_range', `This file has ${length} bytes`);
  }
  if (ranges?.type !== 'bytes' || ranges.length !== 1) return { start: 0, end: length - 1 };
  const [range] = ranges;
  res.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${length}`);
  return range;
}

export async function showMedia(req, res) {
  const { mediaKey } = req.params;
  const { contentType, length, chunkSize } = await requireOwnMedia(mediaKey, req.user.id);
  const range = chosenRange(req, res, length);
  res.set({
    'Content-Type': contentType,
    'Content-Length': range.end - range.start + 1,
    'Accept-Ranges': 'bytes',
  });
  try {
    await pipeline(streamMedia(mediaKey, { ...range, chunkSize }), res);
  } catch (error) {
    // The reader may leave at any time.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}
