import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useIsSuspended } from '@/hooks/account';
import { useUpdatePushPreference, type PushKind } from '@/hooks/push';

interface PushKindRowProps {
  kind: PushKind;
  icon: IconName;
  isOn: boolean;
}

/** The switch moves at once, and moves back if the change fails. */
export function PushKindRow({ kind, icon, isOn }: PushKindRowProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdatePushPreference(kind);
  const isSuspended = useIsSuspended();
  return (
    <SwitchRow
      icon={icon}
      title={t(`inbox.kinds.${kind}.title`)}
      subtitle={t(`inbox.kinds.${kind}.subtitle`)}
      isOn={update.isPending ? update.variables : isOn}
      isDisabled={isSuspended}
      onChange={update.mutate}
    />
  );
}
