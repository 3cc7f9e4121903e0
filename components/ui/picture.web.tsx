import type { PictureProps } from './picture';

export function Picture({ uri, fit, onError }: PictureProps) {
  return <img src={uri} alt="" onError={onError} className="h-full w-full" style={{ objectFit: fit }} />;
}
