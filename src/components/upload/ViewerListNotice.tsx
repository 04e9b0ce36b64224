import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useViewerListQuery } from '@/hooks/album';

const SENTENCES_BY_VIEWER_COUNT = ['none', 'single', 'pair'] as const;

interface ViewerListNoticeProps {
  petId: string;
  galleryId: string | null;
}

export function ViewerListNotice({ petId, galleryId }: ViewerListNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { data: viewers } = useViewerListQuery(petId, { galleryId: galleryId ?? undefined });
  const locationText = t('upload.locationPrivate');
  if (!viewers) {
    return <Notice icon="shield-checkmark" message={locationText} />;
  }

  const [first = '', second = '', ...others] = viewers.map(({ displayName }) => displayName);
  const sentence = SENTENCES_BY_VIEWER_COUNT[viewers.length] ?? 'group';
  const viewerText = t(`upload.viewers.${sentence}`, { first, second, count: others.length });
  return <Notice icon="shield-checkmark" message={`${viewerText} ${locationText}`} />;
}
