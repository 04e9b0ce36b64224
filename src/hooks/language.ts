import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { LOCALES } from '@/i18n/i18n';
import { usePlatformServices } from '@/platform/PlatformServices';
import { setLanguagePreference } from '@/services/language';
import type { LanguagePreference } from '@/stores/languageStore';

import { useAccountQuery, useUpdateAccount } from './account';
import type { Mutation } from './mutation';

export function useSetLanguagePreference(): Mutation<LanguagePreference> {
  const { secureStorage } = usePlatformServices();
  return useMutation({
    mutationFn: (preference) => setLanguagePreference(secureStorage, preference),
  });
}

/** Sends the app's language to the server, for mail and push. Each account refetch retries it. */
export function useAccountLocaleSync(): void {
  const { i18n } = useTranslation();
  const { data: account, dataUpdatedAt } = useAccountQuery();
  const { mutate: updateAccount } = useUpdateAccount({ skipsErrorToast: true });
  const locale = LOCALES.find((value) => value === i18n.language);
  const isOutdated = account !== undefined && !account.isSuspended && account.locale !== locale;

  useEffect(() => {
    if (isOutdated) {
      updateAccount({ locale });
    }
  }, [isOutdated, locale, dataUpdatedAt, updateAccount]);
}
