import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/common/MessageState';
import { Screen } from '@/components/common/Screen';
import { SpotIllustration } from '@/components/common/SpotIllustration';
import { useSessionStore } from '@/stores/sessionStore';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const homePath = useSessionStore((state) => (state.tokens ? '/' : '/sign-in'));
  return (
    <Screen>
      <MessageState
        illustration={<SpotIllustration name="box" />}
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
        action={{ label: t('common.goToPets'), onPress: () => router.replace(homePath) }}
      />
    </Screen>
  );
}
