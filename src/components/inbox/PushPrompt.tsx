import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import {
  useDismissPushPrompt,
  usePushPermissionQuery,
  usePushPromptDismissalQuery,
} from '@/hooks/push';

import { PushPermissionCard } from './PushPermissionCard';

/** Explains notifications before the system asks. Renders nothing once the user has answered. */
export function PushPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const { data: permission } = usePushPermissionQuery();
  const { data: isDismissed = true } = usePushPromptDismissalQuery();
  const dismissal = useDismissPushPrompt();

  if (permission !== 'undetermined' || isDismissed) {
    return null;
  }
  return (
    <PushPermissionCard
      permission={permission}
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
