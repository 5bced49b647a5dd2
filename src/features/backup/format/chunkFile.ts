/** Writes and reads the encrypted chunks of a backup file, one in memory at a time. */
import type { FilePath, Services } from '../../../services/types';
import { AppError } from '../../../utils/AppError';
import { createHeader, HEADER_LENGTH, parseHeader, type BackupHeader } from './header';

export const CHUNK_TYPES = { records: 1, photo: 2, end: 3 } as const;
/** The sealed length, its bitwise complement and the chunk type. */
const PREFIX_LENGTH = 9;
const COMPLEMENT_OFFSET = 4;
const TYPE_OFFSET = 8;

interface ChunkFile {
  services: Pick<Services, 'crypto' | 'files'>;
  path: FilePath;
  recoveryKey: string;
}

export interface Chunk {
  type: number;
  plaintext: Uint8Array;
}

export interface ChunkWriter {
  write: (chunk: Chunk) => Promise<void>;
  /** Appends the end chunk, without which the file reads as truncated. */
  finish: () => Promise<void>;
}

function encodeAssociatedData(header: BackupHeader, index: number, type: number): Uint8Array {
  return new TextEncoder().encode(`${header.text}:${index}:${type}`);
}

export async function createChunkWriter({
  services: { crypto, files },
  path,
  recoveryKey,
}: ChunkFile): Promise<ChunkWriter> {
  const header = await createHeader(crypto, recoveryKey);
  await files.write(path, new TextEncoder().encode(header.text));
  let index = 0;

  async function writeChunk({ type, plaintext }: Chunk): Promise<void> {
    const sealed = await crypto.encrypt(
      plaintext,
      header.keyHex,
      encodeAssociatedData(header, index++, type),
    );
    const frame = new Uint8Array(PREFIX_LENGTH + sealed.length);
    const prefix = new DataView(frame.buffer);
    prefix.setUint32(0, sealed.length);
    prefix.setUint32(COMPLEMENT_OFFSET, ~sealed.length);
    prefix.setUint8(TYPE_OFFSET, type);
    frame.set(sealed, PREFIX_LENGTH);
    await files.append(path, frame);
  }

  // One byte, because an empty array can reach native code as a null pointer.
  return {
    write: writeChunk,
    finish: () => writeChunk({ type: CHUNK_TYPES.end, plaintext: new Uint8Array(1) }),
  };
}

/**
 * Passes each authenticated chunk before the end chunk to `onChunk`, with the fraction of the file read.
 * The file is known to be complete only when the returned promise resolves.
 */
export async function readChunks(
  { services: { crypto, files }, path, recoveryKey }: ChunkFile,
  onChunk: (chunk: Chunk, fraction: number) => Promise<void>,
): Promise<void> {
  const fileSize = await files.getSize(path);
  const header = await parseHeader(crypto, await files.readRange(path, 0, HEADER_LENGTH), recoveryKey);
  let offset = HEADER_LENGTH;

  function readBytes(byteCount: number): Promise<Uint8Array> {
    offset += byteCount;
    if (offset > fileSize) {
      throw new AppError(
        `The file has ${fileSize} bytes, expected at least ${offset}`,
        'backupErrors.truncated',
      );
    }
    return files.readRange(path, offset - byteCount, byteCount);
  }

  for (let index = 0; ; index++) {
    const prefix = new DataView(Uint8Array.from(await readBytes(PREFIX_LENGTH)).buffer);
    if (prefix.getInt32(0) !== ~prefix.getInt32(COMPLEMENT_OFFSET)) {
      throw new AppError(
        `The length of chunk ${index} does not match its complement`,
        'backupErrors.altered',
      );
    }
    const type = prefix.getUint8(TYPE_OFFSET);
    const sealed = await readBytes(prefix.getUint32(0));
    const plaintext = await crypto
      .decrypt(sealed, header.keyHex, encodeAssociatedData(header, index, type))
      .catch((error: unknown) => {
        throw new AppError(`Chunk ${index} failed authentication: ${String(error)}`, 'backupErrors.altered');
      });
    if (type === CHUNK_TYPES.end) break;
    await onChunk({ type, plaintext }, offset / fileSize);
  }
  if (offset < fileSize) {
    throw new AppError(`${fileSize - offset} bytes follow the end chunk`, 'backupErrors.altered');
  }
}
