import type { ComponentType } from 'react';

/** A file as FormData takes it: a Blob in a browser, a description on a phone. */
export type FilePart = Blob | { uri: string; name: string; type: string };

export interface Shutter {
  /** Gives a temporary address of the video once `stop` is called or the time is up. */
  record(maxMs: number): Promise<string>;
  stop(): void;
}

export interface ViewfinderProps {
  facing: 'front' | 'back';
  onReady(shutter: Shutter): void;
  onFail(): void;
}

type CameraGrant = 'granted' | 'denied' | 'unavailable';

export interface Camera {
  /** Asks for camera and microphone. */
  request(): Promise<CameraGrant>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

/** Clips that wait on the device for their upload. */
export interface ClipFiles {
  keep(clipId: string, temporaryUri: string): Promise<void>;
  open(clipId: string): Promise<{ uri: string; part: FilePart } | null>;
  remove(clipId: string): Promise<void>;
}

export interface Sharing {
  /** A browser without a share sheet puts the text on the clipboard. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  /** Opens the share sheet for a video on the device or on the server. */
  shareVideo(uri: string): Promise<void>;
  /** Lets the member keep a file from the server. */
  download(url: string, fileName: string): Promise<void>;
}

export interface Picture {
  uri: string;
  part: FilePart;
}

export interface PhotoPicker {
  pick(source: 'camera' | 'gallery', options: { square: boolean }): Promise<Picture | 'denied' | 'cancelled'>;
}
