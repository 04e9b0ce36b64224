import { create } from 'zustand';

interface PendingInviteState {
  /** The code of an opened invite link, until a signed-in user has been taken to it. */
  code: string | null;
}

export const usePendingInviteStore = create<PendingInviteState>(() => ({ code: null }));

export function setPendingInviteCode(code: string | null): void {
  usePendingInviteStore.setState({ code });
}
