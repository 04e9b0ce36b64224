import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanCard } from '@/components/billing/PlanCard';
import { RowGroup } from '@/components/common/RowGroup';
import { SuspensionNotice } from '@/components/common/SuspensionNotice';
import type { Account } from '@/network/generated';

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
      {account.isSuspended && <SuspensionNotice />}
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
