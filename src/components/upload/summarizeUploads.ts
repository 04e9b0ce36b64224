import type { IconName } from '@/components/common/Icon';
import type { Tone } from '@/design/themes';
import { sumMediaBytes } from '@/domain/media/importedMedia';
import { i18n } from '@/i18n/i18n';
import { filterByStatus, isUploadActive, type Upload } from '@/stores/uploadStore';

interface UploadSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
  /** From 0 to 1, while files are being sent. */
  progress?: number;
}

function getOverallProgress(uploads: Upload[]): number {
  const unsentBytes = uploads
    .filter(isUploadActive)
    .reduce((sum, { media, progress }) => sum + sumMediaBytes([media]) * (1 - progress), 0);
  return 1 - unsentBytes / sumMediaBytes(uploads.map(({ media }) => media));
}

export function summarizeUploads(uploads: Upload[], isOnline: boolean): UploadSummary {
  const total = uploads.length;
  const activeCount = uploads.filter(isUploadActive).length;
  const failedCount = filterByStatus(uploads, 'failed').length;

  if (activeCount > 0 && isOnline) {
    return {
      icon: 'cloud-upload-outline',
      tone: 'primary',
      title: i18n.t('upload.queue.sending', { number: total - activeCount + 1, total }),
      progress: getOverallProgress(uploads),
    };
  }
  if (activeCount > 0) {
    return {
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title: i18n.t('upload.queue.offline'),
      subtitle: i18n.t('common.photoCount', { count: activeCount }),
    };
  }
  if (failedCount > 0) {
    return {
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: i18n.t('upload.queue.failed', { count: failedCount }),
    };
  }
  return {
    icon: 'copy-outline',
    tone: 'primary',
    title: i18n.t('errors.duplicate_photo'),
    subtitle: i18n.t('common.photoCount', { count: total }),
  };
}
