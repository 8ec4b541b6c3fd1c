import { constants, crc32, deflateRawSync, gzipSync } from 'node:zlib';

/** The start of a gzip stream, compressed once and completed with any number of suffixes. */
export interface GzipPrefix {
  text: string;
  compressed: Buffer;
  checksum: number;
  byteLength: number;
}

/** A result keeps its whole output chunk alive, and the default chunk is 16 KB. */
const CHUNK_BYTES = 1024;
/** Sized for a suffix of about 1 KB. The defaults allocate 256 KB for each call. */
const SUFFIX_DEFLATE_OPTIONS = { windowBits: 10, memLevel: 2, chunkSize: CHUNK_BYTES };

export function createGzipPrefix(text: string): GzipPrefix {
  return {
    text,
    // A sync flush ends on a byte boundary and leaves the stream open for more blocks.
    compressed: gzipSync(text, { finishFlush: constants.Z_SYNC_FLUSH, chunkSize: CHUNK_BYTES }),
    checksum: crc32(text),
    byteLength: Buffer.byteLength(text),
  };
}

/** Returns `prefix.text + suffix` as one gzip member. Phone HTTP clients read only the first. */
export function finishGzip(prefix: GzipPrefix, suffix: string): Buffer {
  const suffixBytes = Buffer.from(suffix);
  // RFC 1952: the CRC-32 and the length of the uncompressed data.
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(suffixBytes, prefix.checksum), 0);
  trailer.writeUInt32LE(prefix.byteLength + suffixBytes.length, 4);
  const finalBlocks = deflateRawSync(suffixBytes, SUFFIX_DEFLATE_OPTIONS);
  return Buffer.concat([prefix.compressed, finalBlocks, trailer]);
}
