import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useAccountQuery } from '@/hooks/account';
import { useUpgradeAction } from '@/hooks/useUpgradeAction';
import type { Pet } from '@/network/generated';

import { describeRefusal } from './describeRefusal';
import type { UploadDraft } from './useUploadDrafts';

interface RefusalNoticesProps {
  pet: Pet;
  drafts: UploadDraft[];
}

/** One notice for each reason why the album does not take the batch as it was picked. */
export function RefusalNotices({ pet, drafts }: RefusalNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { data: account } = useAccountQuery();
  const upgradeAction = useUpgradeAction();
  const refusals = drafts
    .filter(({ refusal }) => refusal)
    .map(({ refusal }) => describeRefusal(refusal, pet, account));
  const messages = [...new Set(refusals.map(({ message }) => message))];
  const upgradeMessage = refusals.find(({ canUpgrade }) => canUpgrade)?.message;

  return (
    <>
      {messages.map((message) => (
        <Notice
          key={message}
          icon="alert-circle"
          tone="danger"
          message={message}
          action={message === upgradeMessage ? upgradeAction : undefined}
        />
      ))}
      {drafts.some(({ isReducedToStill }) => isReducedToStill) && (
        <Notice
          icon="information-circle"
          message={t('upload.liveAsStill')}
          action={pet.role === 'owner' && !upgradeMessage ? upgradeAction : undefined}
        />
      )}
    </>
  );
}
