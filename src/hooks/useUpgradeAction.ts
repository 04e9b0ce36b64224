import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccountQuery } from './account';

/** The button that opens the paywall, or undefined if there is no larger plan. */
export function useUpgradeAction(): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const { data: account } = useAccountQuery();
  return account?.plan === 'free'
    ? { label: t('common.upgrade'), onPress: () => router.navigate('/paywall') }
    : undefined;
}
