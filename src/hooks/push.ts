import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { updatePushPreferences, type PushPreferences } from '@/network/generated';
import { getPushPreferencesOptions } from '@/network/generated/@tanstack/react-query.gen';
import { usePlatformServices } from '@/platform/PlatformServices';
import type { PushPermission } from '@/platform/Push';
import { queryClient } from '@/query/queryClient';

import type { Mutation } from './mutation';

export type PushKind = keyof PushPreferences;

const PERMISSION_QUERY_KEY = ['pushPermission'];
const DISMISSAL_STORAGE_KEY = 'pushPromptDismissed';

/** The system permission. It is read again whenever the user returns from the system settings. */
export function usePushPermissionQuery(): UseQueryResult<PushPermission> {
  const { push } = usePlatformServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
}

export function useRequestPushPermission(): Mutation {
  const { push } = usePlatformServices();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}

/** True until the user of this phone answers the system's request or chooses "Not now". */
export function useIsPushPromptDue(): boolean {
  const { secureStorage } = usePlatformServices();
  const { data: permission } = usePushPermissionQuery();
  const { data: isDismissed = true } = useQuery({
    queryKey: [DISMISSAL_STORAGE_KEY],
    queryFn: async () => (await secureStorage.getItem(DISMISSAL_STORAGE_KEY)) !== null,
    networkMode: 'always',
  });
  return permission === 'undetermined' && !isDismissed;
}

export function useDismissPushPrompt(): Mutation {
  const { secureStorage } = usePlatformServices();
  return useMutation({
    mutationFn: () => secureStorage.setItem(DISMISSAL_STORAGE_KEY, 'true'),
    onSuccess: () => queryClient.setQueryData([DISMISSAL_STORAGE_KEY], true),
  });
}

export function usePushPreferencesQuery(): UseQueryResult<PushPreferences> {
  return useQuery(getPushPreferencesOptions());
}

/** The variable is whether `kind` is switched on. */
export function useUpdatePushPreference(kind: PushKind): Mutation<boolean> {
  return useMutation({
    mutationFn: (isOn) => updatePushPreferences({ body: { [kind]: isOn } }),
    onSuccess: ({ data }) => queryClient.setQueryData(getPushPreferencesOptions().queryKey, data),
    // Quick changes reach the server in order, so the last response is the current state.
    scope: { id: 'push-preferences' },
  });
}
