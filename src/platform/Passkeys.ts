import type {
  PasskeyAssertion,
  PasskeyRegistration,
  PasskeyRegistrationOptions,
  PasskeySignInOptions,
} from '@/network/generated';

/** The system's passkey prompts. Both resolve to null if the user cancels or has no passkey. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: PasskeyRegistrationOptions): Promise<PasskeyRegistration | null>;
  getAssertion(options: PasskeySignInOptions): Promise<PasskeyAssertion | null>;
}
