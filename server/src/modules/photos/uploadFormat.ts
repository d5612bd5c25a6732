import multer, { MulterError } from 'multer';
import { rm } from 'node:fs/promises';
import { LIMITS } from '../../domain/limits.ts';
import { runMiddleware, type BodyFormat } from '../../http/bodyFormats.ts';
import { Problem } from '../../http/problem.ts';

// Uploads wait for their turn in temporary files rather than in memory.
const parseMultipart = multer({
  storage: multer.diskStorage({}),
  limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 },
}).single('photo');

function refuseUpload(error: unknown): never {
  // A disk failure must stay a 500, which the phone retries.
  if (error instanceof Error && 'syscall' in error) throw error;
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new Problem(413, 'photo_too_large', `photo is over ${LIMITS.photoBytes} bytes.`);
  }
  const detail = 'The body must be multipart/form-data with one file, in the field photo.';
  throw new Problem(400, 'malformed_body', detail);
}

/** Reads a multipart body. The file in its `photo` field becomes `PhotoImages`. */
export const photoUploadFormat: BodyFormat = {
  contentType: 'multipart/form-data',
  async read(request, response) {
    await runMiddleware(parseMultipart, request, response).catch(refuseUpload);
    const { file, body } = request;
    if (!file) return { ...body, photo: undefined };
    try {
      // Loaded on first use: sharp takes about 25 MB.
      const { normalizePhoto } = await import('../../media/normalizePhoto.ts');
      return { ...body, photo: await normalizePhoto(file.path) };
    } finally {
      await rm(file.path);
    }
  },
};
