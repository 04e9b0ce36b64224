import type { ReactElement } from 'react';

import { usePetUploads } from '@/hooks/uploads';

import { UploadStatusCard } from './UploadStatusCard';

interface UploadStatusBarProps {
  petId: string;
}

/** The only subscriber to upload progress, so the album around it does not re-render. */
export function UploadStatusBar({ petId }: UploadStatusBarProps): ReactElement | null {
  const uploads = usePetUploads(petId);
  return uploads.length > 0 ? <UploadStatusCard uploads={uploads} /> : null;
}
