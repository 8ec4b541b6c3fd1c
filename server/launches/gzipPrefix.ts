import { constants, crc32, gzipSync } from 'node:zlib';

/** The start of a gzip stream, compressed once and completed with any number of suffixes. */
export interface GzipPrefix {
  compressed: Buffer;
  checksum: number;
  byteLength: number;
}

/** A result keeps its whole output chunk alive, and the default chunk is 16 KB. */
const CHUNK_BYTES = 1024;
const FINAL_STORED_BLOCK = 0b001;

export function createGzipPrefix(text: string): GzipPrefix {
  return {
    // A sync flush ends on a byte boundary and leaves the stream open for more blocks.
    compressed: gzipSync(text, { finishFlush: constants.Z_SYNC_FLUSH, chunkSize: CHUNK_BYTES }),
    checksum: crc32(text),
    byteLength: Buffer.byteLength(text),
  };
}

/**
 * Appends `suffix`, of under 64 KiB, within one gzip member: phone HTTP clients read only the first.
 * It is stored uncompressed, because a zlib call per request costs more than the 600 bytes it saves.
 */
export function finishGzip(prefix: GzipPrefix, suffix: string): Buffer {
  const suffixBytes = Buffer.from(suffix);
  // RFC 1951: the block type, then the length and its complement.
  const blockHeader = Buffer.alloc(5);
  blockHeader.writeUInt8(FINAL_STORED_BLOCK, 0);
  blockHeader.writeUInt16LE(suffixBytes.length, 1);
  blockHeader.writeUInt16LE(suffixBytes.length ^ 0xffff, 3);
  // RFC 1952: the CRC-32 and the length of the uncompressed data.
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(suffixBytes, prefix.checksum), 0);
  trailer.writeUInt32LE(prefix.byteLength + suffixBytes.length, 4);
  return Buffer.concat([prefix.compressed, blockHeader, suffixBytes, trailer]);
}
