import {
  useMutation,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { getSeatState } from '@/domain/seats';
import {
  createSeat,
  leaveAlbum,
  renewInvite,
  revokeSeat,
  updateSeat,
  type Seat,
  type SeatInput,
  type SeatLevel,
  type SeatList,
  type SeatPermissions,
} from '@/network/generated';
import { listSeatsOptions } from '@/network/generated/@tanstack/react-query.gen';
import { invalidatePet } from '@/query/invalidation';
import { queryClient } from '@/query/queryClient';

import type { Mutation } from './mutation';

const INVITE_POLL_INTERVAL_MS = 5000;

interface PermissionEditor {
  permissions: SeatPermissions;
  updatePermissions: (update: Partial<SeatPermissions>) => void;
}

export function useSeatListQuery(petId: string): UseQueryResult<SeatList> {
  return useQuery({
    ...listSeatsOptions({ path: { id: petId } }),
    // Seats change when other people accept or leave, so every visit and return refetches them.
    staleTime: 0,
    subscribed: useIsFocused(),
    // Without push, nothing else tells an owner who is waiting that the invite was answered.
    refetchInterval: ({ state }) =>
      state.data?.items.some((seat) => getSeatState(seat) === 'invited')
        ? INVITE_POLL_INTERVAL_MS
        : false,
  });
}

/** Puts a created or changed seat into the cached list, then refetches in the background. */
function cacheSeat(seat: Seat): void {
  queryClient.setQueryData(listSeatsOptions({ path: { id: seat.petId } }).queryKey, (list) => {
    if (!list) {
      return undefined;
    }
    const items = list.items.map((item) => (item.id === seat.id ? seat : item));
    return { ...list, items: items.includes(seat) ? items : [...items, seat] };
  });
  void invalidatePet(seat.petId);
}

export function useCreateSeat(petId: string): Mutation<SeatInput, Seat> {
  return useMutation({
    mutationFn: async (body) => (await createSeat({ path: { id: petId }, body })).data,
    onSuccess: cacheSeat,
    // A refusal can mean that the displayed usage is out of date.
    onError: () => void invalidatePet(petId),
  });
}

export function useChangeSeatLevel({ id }: Seat): Mutation<SeatLevel, Seat> {
  return useMutation({
    mutationFn: async (level) => (await updateSeat({ path: { id }, body: { level } })).data,
    onSuccess: cacheSeat,
    scope: { id },
    meta: { skipsErrorToast: true },
  });
}

/**
 * Returns the saved permissions with every unsent change applied. Changes reach the server in
 * order, and one that fails drops out without undoing the others.
 */
export function usePermissionEditor({ id, permissions }: Seat): PermissionEditor {
  const mutationKey = ['seatPermissions', id];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: async (update: Partial<SeatPermissions>) =>
      (await updateSeat({ path: { id }, body: { permissions: update } })).data,
    onSuccess: cacheSeat,
    scope: { id },
  });
  const pendingUpdates = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });
  return {
    permissions: Object.assign({}, permissions, ...pendingUpdates),
    updatePermissions: mutate,
  };
}

export function useRenewInvite({ id }: Seat): Mutation<void, Seat> {
  return useMutation({
    mutationFn: async () => (await renewInvite({ path: { id } })).data,
    onSuccess: cacheSeat,
  });
}

export function useRevokeSeat(seat: Seat): Mutation {
  return useMutation({
    mutationFn: () => revokeSeat({ path: { id: seat.id } }),
    onSuccess: () => cacheSeat({ ...seat, status: 'revoked', isInviteExpired: false }),
    scope: { id: seat.id },
    meta: { skipsErrorToast: true },
  });
}

export function useLeaveAlbum(petId: string): Mutation {
  return useMutation({
    mutationFn: () => leaveAlbum({ path: { id: petId } }),
    meta: { skipsErrorToast: true },
  });
}
