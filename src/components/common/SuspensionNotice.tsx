import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openPublicPage } from '@/services/externalLinks';

import { Notice } from './Notice';

export function SuspensionNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="lock-closed"
      tone="warning"
      message={t('errors.account_suspended')}
      action={{ label: t('reports.contactSupport'), onPress: () => openPublicPage('support') }}
    />
  );
}
