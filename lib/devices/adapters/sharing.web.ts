import type { Sharing } from '../media';

async function download(url: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** False when the browser has no sheet for this, or will not open it. Closing it is an AbortError. */
async function openSheet(content: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(content)) return false;
  return navigator.share(content).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

export const sharing: Sharing = {
  download,

  async shareText(text) {
    if (await openSheet({ text })) return 'shared';
    await navigator.clipboard.writeText(text);
    return 'copied';
  },

  async shareVideo(uri) {
    const response = await fetch(uri);
    if (!response.ok) throw new Error('The clip could not be fetched');
    const video = await response.blob();
    const [type = ''] = video.type.split(';');
    const file = new File([video], `thrum-clip.${type === 'video/quicktime' ? 'mov' : type.split('/')[1]}`, {
      type,
    });
    if (!(await openSheet({ files: [file] }))) await download(URL.createObjectURL(file), file.name);
  },
};
