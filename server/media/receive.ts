import type { FastifyRequest } from 'fastify';
import { inMegabytes } from '@/core/limits';
import { Refusal } from '@/core/refusal';

/** Room for the text parts and the boundaries around the file. */
const ENVELOPE_BYTES = 64 * 1024;

/** Streams the part named `file` to a temporary file, which goes when the request ends. */
export async function receiveFile(request: FastifyRequest, what: string, maxBytes: number) {
  const tooLarge = Refusal.of('file', `${what} can be at most ${inMegabytes(maxBytes)}`, 413);
  const malformed = Refusal.of('file', 'Send one file, in a multipart part named "file"');
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge;

  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 200 };
  const { files, values } = await request
    .saveRequestFiles({ limits })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.syscall) throw error;
      throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge : malformed;
    });
  const [file] = files;
  if (file?.fieldname !== 'file') throw malformed;

  const texts = Object.entries(values as Record<string, { value?: unknown }>).map(([name, part]) => [
    name,
    part.value,
  ]);
  return { path: file.filepath, fields: Object.fromEntries(texts) as unknown };
}
