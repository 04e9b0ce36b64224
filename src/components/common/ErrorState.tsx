import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/i18n/describeError';
import { isNetworkError } from '@/network/errors';

import { MessageState } from './MessageState';

interface ErrorStateProps {
  /** Null while the request waits for a connection. */
  error: Error | null;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  if (error === null) {
    return (
      <MessageState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offlineTitle')}
        message={t('common.offlineMessage')}
      />
    );
  }
  return (
    <MessageState
      icon={isNetworkError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="danger"
      title={t('common.errorTitle')}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
