import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  createPasskeyRegistrationOptions,
  createPasskeySignInOptions,
  deletePasskey,
  registerPasskey,
  verifyPasskey,
  type Passkey,
} from '@/network/generated';
import {
  listPasskeysOptions,
  listPasskeysQueryKey,
} from '@/network/generated/@tanstack/react-query.gen';
import { usePlatformServices } from '@/platform/PlatformServices';
import { queryClient } from '@/query/queryClient';
import { setTokens } from '@/stores/sessionStore';

import type { Mutation } from './mutation';

type CeremonyOutcome = 'completed' | 'cancelled';

function invalidatePasskeys(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listPasskeysQueryKey() });
}

export function usePasskeyListQuery(): UseQueryResult<Passkey[]> {
  return useQuery({ ...listPasskeysOptions(), select: ({ items }) => items });
}

export function useAddPasskey(): Mutation<void, CeremonyOutcome> {
  const { passkeys } = usePlatformServices();
  return useMutation({
    async mutationFn() {
      const { data: options } = await createPasskeyRegistrationOptions();
      const registration = await passkeys.createCredential(options);
      if (!registration) {
        return 'cancelled';
      }
      await registerPasskey({ body: registration });
      await invalidatePasskeys();
      return 'completed';
    },
    meta: { skipsErrorToast: true },
  });
}

export function useDeletePasskey(): Mutation<string> {
  return useMutation({
    mutationFn: (id) => deletePasskey({ path: { id } }),
    onSuccess: invalidatePasskeys,
    meta: { skipsErrorToast: true },
  });
}

export function usePasskeySignIn(): Mutation<void, CeremonyOutcome> {
  const { passkeys } = usePlatformServices();
  return useMutation({
    async mutationFn() {
      const { data: options } = await createPasskeySignInOptions();
      const assertion = await passkeys.getAssertion(options);
      if (!assertion) {
        return 'cancelled';
      }
      const { data: tokens } = await verifyPasskey({ body: assertion });
      setTokens(tokens);
      return 'completed';
    },
    meta: { skipsErrorToast: true },
  });
}
