import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/common/MessageState';
import { Screen } from '@/components/common/Screen';

interface CrashScreenProps {
  onRetry: () => void;
}

export function CrashScreen({ onRetry }: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageState
        icon="bandage-outline"
        tone="warning"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
