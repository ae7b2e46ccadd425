import { readFileSync } from 'node:fs';

const BOX_HEADER_BYTES = 8;
const CONTAINER_TYPES = ['moov', 'trak', 'mdia', 'minf', 'stbl'];
const MVHD_OFFSETS = { timescale: 12, duration: 16 };
const STSD_ENTRIES_OFFSET = 8;

function parseBoxes(buffer) {
  if (buffer.length === 0) return [];
  const size = buffer.readUInt32BE(0);
  const type = buffer.toString('ascii', 4, BOX_HEADER_BYTES);
  const body = buffer.subarray(BOX_HEADER_BYTES, size);
  const children = CONTAINER_TYPES.includes(type) ? parseBoxes(body) : [];
  return [{ type, body }, ...children, ...parseBoxes(buffer.subarray(size))];
}

/** Reads an MP4 file's headers. `codecs` has one entry for each track. */
export function readMp4Metadata(filePath) {
  const buffer = readFileSync(filePath);
  const boxes = parseBoxes(buffer);
  const types = boxes.map(({ type }) => type);
  const movieHeader = boxes.find(({ type }) => type === 'mvhd').body;
  return {
    byteCount: buffer.length,
    durationSeconds:
      movieHeader.readUInt32BE(MVHD_OFFSETS.duration) /
      movieHeader.readUInt32BE(MVHD_OFFSETS.timescale),
    codecs: boxes
      .filter(({ type }) => type === 'stsd')
      .map(({ body }) => parseBoxes(body.subarray(STSD_ENTRIES_OFFSET))[0].type),
    isFastStart: types.indexOf('moov') < types.indexOf('mdat'),
  };
}
