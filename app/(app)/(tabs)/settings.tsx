import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { Row } from '@/components/common/Row';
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
import { invalidateSettings } from '@/query/invalidation';

export default function SettingsTabScreen(): ReactElement {
  const { t } = useTranslation();
  const accountQuery = useAccountQuery();
  useRefetchOnFocus(invalidateSettings);

  return (
    <Screen>
      <TabHeader title={t('common.tabs.settings')} />
      <ScreenBody hasTabBar onRefresh={invalidateSettings}>
        <QueryBoundary query={accountQuery} skeleton={<SettingsSkeleton />}>
          {(account) => <AccountSettings account={account} />}
        </QueryBoundary>
        <AboutGroup />
        <RowGroup>
          <SignOutRow />
          <Row
            icon="trash-outline"
            tone="danger"
            title={t('accountData.deletion.title')}
            onPress={() => router.navigate('/settings/delete')}
          />
        </RowGroup>
        <AppText variant="caption" color="secondaryText" align="center">
          {t('settings.tagline')}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
