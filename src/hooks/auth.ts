import { useMutation } from '@tanstack/react-query';

import { requestCode, verifyCode, type CodeVerification } from '@/network/generated';
import { setTokens } from '@/stores/sessionStore';

import type { Mutation } from './mutation';

export function useRequestCode(): Mutation<string> {
  return useMutation({
    mutationFn: (email) => requestCode({ body: { email } }),
    meta: { skipsErrorToast: true },
  });
}

export function useVerifyCode(): Mutation<CodeVerification> {
  return useMutation({
    mutationFn: async (body) => setTokens((await verifyCode({ body })).data),
    meta: { skipsErrorToast: true },
  });
}
