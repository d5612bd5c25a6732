import sharp from 'sharp';
import type { ApiClient, Schemas } from '../../api/apiClient.ts';

export function renderJpeg(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** Uploads `svg` as a JPEG: to a job with `fields`, or else as a step photo. Returns its key. */
export async function uploadPhoto(
  api: ApiClient,
  svg: string,
  fields?: { jobId: string; kind: string },
): Promise<string> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) form.append(name, value);
  form.append('photo', new Blob([new Uint8Array(await renderJpeg(svg))]), 'photo.jpg');
  const path = fields ? '/photos' : '/sop-photos';
  return (await api.post<Schemas['PhotoUpload']>(path, form)).storageKey;
}
