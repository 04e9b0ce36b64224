import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { RowGroup } from '@/components/common/RowGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenBody } from '@/components/common/ScreenBody';
import { TabHeader } from '@/components/navigation/TabHeader';
import { AboutGroup } from '@/components/settings/AboutGroup';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { SettingsSkeleton } from '@/components/settings/SettingsSkeleton';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { useAccountQuery } from '@/hooks/account';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { invalidateOverview } from '@/query/invalidation';

export default function SettingsTabScreen(): ReactElement {
  const { t } = useTranslation();
  const accountQuery = useAccountQuery();
  useRefetchOnFocus(invalidateOverview);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      <ScreenBody hasTabBar onRefresh={invalidateOverview}>
        <QueryBoundary query={accountQuery} skeleton={<SettingsSkeleton />}>
          {(account) => <AccountSettings account={account} />}
        </QueryBoundary>
        <AboutGroup />
        <RowGroup>
          <SignOutRow />
        </RowGroup>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('settings.tagline')}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
