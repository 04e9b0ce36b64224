import { create } from 'zustand';

import type { ErrorCode } from '@/network/generated';

import { onSessionEnd } from './sessionStore';

export type AlbumLossReason = Extract<ErrorCode, 'seat_revoked' | 'album_closed' | 'not_found'>;

interface LostAlbumState {
  /** Why the user was taken out of an album. Null once they have read the explanation. */
  reason: AlbumLossReason | null;
}

export const useLostAlbumStore = create<LostAlbumState>(() => ({ reason: null }));

export function setAlbumLossReason(reason: AlbumLossReason | null): void {
  useLostAlbumStore.setState({ reason });
}

onSessionEnd(() => setAlbumLossReason(null));
