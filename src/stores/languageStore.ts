import { create } from 'zustand';

export const LANGUAGE_PREFERENCES = ['device', 'en', 'es'] as const;

export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];

interface LanguageState {
  /** Whether the saved preference has been read at launch. */
  isRestored: boolean;
  preference: LanguagePreference;
}

export const useLanguageStore = create<LanguageState>(() => ({
  isRestored: false,
  preference: 'device',
}));
