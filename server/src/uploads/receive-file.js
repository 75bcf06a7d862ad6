import { LIMITS } from '@staffetta/domain/limits';
import multer from 'multer';
import { promisify } from 'node:util';

import { ApiError, invalidField } from '#server/http/api-error.js';

// In memory only: a start list can hold medical histories, which never reach a disk unsealed.
const readForm = promisify(
  multer({ limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10, fieldSize: 16 * 1024 } }).single('file'),
);

/** Gives the bytes of the multipart `file`, and leaves the other fields in `request.body`. */
export async function receiveFile(request, response) {
  await readForm(request, response).catch(({ code }) => {
    if (code === 'LIMIT_FILE_SIZE') throw new ApiError(413, 'file_too_large');

    throw code === 'LIMIT_UNEXPECTED_FILE' ? invalidField('file', 'required') : new ApiError(400, 'bad_request');
  });

  if (!request.file) throw invalidField('file', 'required');
  if (request.file.size === 0) throw new ApiError(422, 'file_empty');

  return request.file.buffer;
}
