import { Router } from 'express';

import type { AppContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { sendContent } from '../../http/sendContent.ts';
import { verifySignedUrl } from '../media/signedUrls.ts';
import { getExport } from './service.ts';
import { getArchiveKey } from './storageKeys.ts';

export function createArchiveRouter(context: AppContext): Router {
  return Router().get('/exports/:id/archive', async (request, response) => {
    const userId = verifySignedUrl(context, request);
    const exportJob = await getExport(context, userId, request.params.id);
    if (exportJob.status !== 'ready') {
      throw new ApiError('url_expired', `export ${exportJob.id} has status ${exportJob.status}`);
    }
    response.attachment('lapful-export.zip');
    await sendContent(response, 'zip', {
      sizeBytes: exportJob.sizeBytes,
      read: (range) => context.storage.openStream(getArchiveKey(exportJob.id), range),
    });
  });
}
