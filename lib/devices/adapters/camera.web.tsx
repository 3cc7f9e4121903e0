import { useEffect, useEffectEvent, useRef } from 'react';
import type { Camera, Shutter, ViewfinderProps } from '../media';

/** Preferred, because an iPhone cannot play the default WebM. */
const H264_MIME_TYPE = 'video/mp4;codecs=avc1,mp4a.40.2';

function openStream(facing: ViewfinderProps['facing']): Promise<MediaStream> {
  const video = { facingMode: facing === 'front' ? 'user' : 'environment', height: 720 };
  return navigator.mediaDevices.getUserMedia({ video, audio: true });
}

const closeStream = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function shutterFor(stream: MediaStream): Shutter {
  const recorder = new MediaRecorder(
    stream,
    MediaRecorder.isTypeSupported(H264_MIME_TYPE) ? { mimeType: H264_MIME_TYPE } : {},
  );
  return {
    record: (maxMs) =>
      new Promise((resolve, reject) => {
        const limit = setTimeout(() => recorder.stop(), maxMs);
        recorder.ondataavailable = ({ data }) => {
          clearTimeout(limit);
          if (data.size > 0) resolve(URL.createObjectURL(data));
          else reject(new Error('The camera gave no video'));
        };
        recorder.start();
      }),
    stop: () => recorder.stop(),
  };
}

function Viewfinder({ facing, onReady, onFail }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const show = useEffectEvent((stream: MediaStream) => {
    if (!video.current) return;
    video.current.srcObject = stream;
    onReady(shutterFor(stream));
  });
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    const opening = openStream(facing);
    opening.then((stream) => show(stream)).catch(() => fail());
    return () => void opening.then(closeStream, () => {});
  }, [facing]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}

export const camera: Camera = {
  Viewfinder,
  async request() {
    try {
      closeStream(await openStream('front'));
      return 'granted';
    } catch (error) {
      return error instanceof Error && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
    }
  },
};
