import type { Sharing } from '../media';

async function download(url: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export const sharing: Sharing = {
  download,

  async shareVideo(uri) {
    const response = await fetch(uri);
    if (!response.ok) throw new Error('The clip could not be fetched');
    const video = await response.blob();
    const [type = ''] = video.type.split(';');
    const file = new File([video], `thrum-clip.${type === 'video/quicktime' ? 'mov' : type.split('/')[1]}`, {
      type,
    });
    const save = () => download(URL.createObjectURL(file), file.name);
    if (!navigator.canShare?.({ files: [file] })) return save();
    // Closing the sheet is an AbortError. Any other means that the browser would not open it.
    await navigator.share({ files: [file] }).catch((error: Error) => (error.name === 'AbortError' ? undefined : save()));
  },
};
