import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';
import { LIMITS } from '@/core/limits';
import { orNotFound, Refusal } from '@/core/refusal';
import type { ServerContext } from '../context';
import { inTransaction, type Queries } from '../db/connection';
import { receiveFile } from './receive';

const SIDE_PX = 512;
const READABLE_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

/** A photo is cropped to its square; a logo keeps all of itself, and its transparency. */
const STYLES = {
  photo: { fit: 'cover', format: 'jpeg' },
  logo: { fit: 'inside', format: 'png' },
} as const;
type Kind = keyof typeof STYLES;

// Each picture is read once, so a cache would only hold memory.
sharp.cache(false);

/** Upright, small, and without the metadata that says where it was taken. */
async function reencode(path: string, kind: Kind): Promise<Buffer> {
  const refuse = (): never => {
    throw Refusal.of('file', 'This file is not an image that Thrum can read. Use JPEG, PNG or WebP.', 415);
  };
  const { format, width, height } = await sharp(path, { limitInputPixels: false }).metadata().catch(refuse);
  if (!READABLE_FORMATS.includes(format)) refuse();
  if (width * height > LIMITS.imagePixels) {
    throw Refusal.of('file', `An image can have at most ${LIMITS.imagePixels / 1e6} megapixels`, 413);
  }
  // The default, failOn: 'warning', rejects the slightly non-standard JPEGs of some phone cameras.
  return sharp(path, { failOn: 'error' })
    .autoOrient()
    .resize(SIDE_PX, SIDE_PX, { fit: STYLES[kind].fit })
    .flatten(kind === 'photo' && { background: 'white' })
    .toFormat(STYLES[kind].format)
    .toBuffer()
    .catch(refuse);
}

/** Stores the request's image as someone's photo or a club's logo, and removes the one before. */
export async function replacePicture(
  { db, media }: ServerContext,
  request: FastifyRequest,
  kind: Kind,
  ownerFolder: string,
  updateOwner: (tx: Queries, file: string) => Promise<unknown[]>,
): Promise<void> {
  const { path } = await receiveFile(request, 'An image', LIMITS.imageBytes);
  const picture = await reencode(path, kind);
  const folder = `${ownerFolder}/${kind}`;
  const file = `${folder}/${randomUUID()}.${STYLES[kind].format}`;
  const replaced = await inTransaction(db, async (tx) => {
    // The update holds the owner's row, so that uploads at the same time take turns with the folder.
    orNotFound((await updateOwner(tx, file))[0], 'owner for this image');
    const earlier = await media.list(folder);
    await media.write(file, picture);
    return earlier;
  });
  for (const { name } of replaced) await media.remove(`${folder}/${name}`);
}
