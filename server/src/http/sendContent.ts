import { pipeline } from 'node:stream/promises';

import type { Response } from 'express';

import type { ByteRange } from '../storage/storage.ts';
import { ApiError } from './errors.ts';

export interface RangedContent {
  sizeBytes: number;
  read(range: ByteRange): Promise<Buffer | AsyncIterable<Buffer>>;
}

// The result of `request.range` for a range that lies outside the file.
const UNSATISFIABLE_RANGE = -1;

/** Sets the status and Content-Range. A malformed or multiple range gets the whole file. */
function negotiateRange(response: Response, sizeBytes: number): ByteRange {
  const ranges = response.req.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.setHeader('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError('range_not_satisfiable', `Range is outside the file of ${sizeBytes} bytes`);
  }
  const isSingleRange = Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1;
  const range = isSingleRange ? ranges[0] : undefined;
  if (!range) {
    return { start: 0, end: sizeBytes - 1 };
  }
  response.status(206).setHeader('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  return range;
}

// A video player closes its connection on every seek.
function ignoreClientDisconnect(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

/** Responds to a GET or HEAD request with `content`, or with the requested range of it. */
export async function sendContent(
  response: Response,
  fileExtension: string,
  content: RangedContent,
): Promise<void> {
  const range = negotiateRange(response, content.sizeBytes);
  const body = response.req.method === 'HEAD' ? Buffer.alloc(0) : await content.read(range);
  response
    .type(fileExtension)
    .setHeader('Accept-Ranges', 'bytes')
    .setHeader('Content-Length', range.end - range.start + 1);
  if (Buffer.isBuffer(body)) {
    response.end(body);
  } else {
    await pipeline(body, response).catch(ignoreClientDisconnect);
  }
}
