import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useDismissPushPrompt, useIsPushPromptDue } from '@/hooks/push';

import { PushPermissionCard } from './PushPermissionCard';

/** Explains notifications before the system asks. Renders nothing once the user has answered. */
export function PushPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const isDue = useIsPushPromptDue();
  const dismissal = useDismissPushPrompt();

  if (!isDue) {
    return null;
  }
  return (
    <PushPermissionCard
      permission="undetermined"
      secondaryAction={
        <Button
          label={t('common.notNow')}
          variant="outlined"
          shape="compact"
          onPress={dismissal.mutate}
        />
      }
    />
  );
}
