import { readFileSync } from 'node:fs';

type FormFields = Record<string, string | number>;

export const readSampleVideo = () => readFileSync('dev/assets/stand-in-clip.mp4');
export const readSampleImage = () => readFileSync('assets/favicon.png');

export function buildFileForm(file: BlobPart, fields: FormFields = {}): FormData {
  const form = new FormData();
  form.append('file', new Blob([file]), 'upload');
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  return form;
}

export function buildClipForm(
  workoutId: string,
  fields: FormFields = {},
  file: BlobPart = readSampleVideo(),
): FormData {
  return buildFileForm(file, { workout_id: workoutId, start_ms: 0, length_ms: 30_000, ...fields });
}
