import { createStore, del, get, set } from 'idb-keyval';
import type { ClipFiles } from '../media';

const store = createStore('thrum', 'clips');
const addresses = new Map<string, string>();

export const clipFiles: ClipFiles = {
  async keep(clipId, temporaryUri) {
    await set(clipId, await (await fetch(temporaryUri)).blob(), store);
    URL.revokeObjectURL(temporaryUri);
  },

  async open(clipId) {
    const part = await get<Blob>(clipId, store);
    if (!part) return null;
    const uri = addresses.get(clipId) ?? URL.createObjectURL(part);
    addresses.set(clipId, uri);
    return { uri, part };
  },

  // Its address stays good until the page closes, since the clip may be playing.
  remove: (clipId) => del(clipId, store),
};
