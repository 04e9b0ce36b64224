import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanCard } from '@/components/billing/PlanCard';
import { Notice } from '@/components/common/Notice';
import { RowGroup } from '@/components/common/RowGroup';
import type { Account } from '@/network/generated';
import { openPublicPage } from '@/services/externalLinks';

import { AccountGroup } from './AccountGroup';
import { DataGroup } from './DataGroup';
import { DemoAlbumsRow } from './DemoAlbumsRow';
import { LanguageRow } from './LanguageRow';

interface AccountSettingsProps {
  account: Account;
}

export function AccountSettings({ account }: AccountSettingsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {account.isSuspended && (
        <Notice
          icon="lock-closed"
          tone="warning"
          message={t('errors.account_suspended')}
          action={{ label: t('reports.contactSupport'), onPress: () => openPublicPage('support') }}
        />
      )}
      <PlanCard account={account} />
      <AccountGroup account={account} />
      <DataGroup />
      <RowGroup label={t('settings.groups.preferences')}>
        <LanguageRow />
        <DemoAlbumsRow account={account} />
      </RowGroup>
    </>
  );
}
