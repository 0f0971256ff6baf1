import { open, type FileHandle } from 'node:fs/promises';

/** Closes the file when `operation` settles. */
export async function withOpenFile<Result>(
  filePath: string,
  flags: 'r' | 'w',
  operation: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = await open(filePath, flags);
  try {
    return await operation(file);
  } finally {
    await file.close();
  }
}

/** Bytes beyond the end of `file` read as zeros. */
export async function readBytes(file: FileHandle, start: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, start)).buffer;
}
