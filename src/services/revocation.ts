/** A failed refetch keeps its cached data, so an album that the user has lost is removed here. */
import type { QueryFilters } from '@tanstack/react-query';
import { isAxiosError, type AxiosError } from 'axios';
import { Image } from 'expo-image';
import { router } from 'expo-router';

import { getErrorBody } from '@/network/errors';
import type { ListPetsResponse, Photo } from '@/network/generated';
import { listPetsOptions } from '@/network/generated/@tanstack/react-query.gen';
import { client } from '@/network/generated/client.gen';
import {
  invalidateOverview,
  matchResource,
  matchResourceType,
  MEDIA_URL_QUERY_KEY,
} from '@/query/invalidation';
import { queryClient } from '@/query/queryClient';
import { discardPetUploads } from '@/services/upload/uploadQueue';
import { setAlbumLossReason, type AlbumLossReason } from '@/stores/lostAlbumStore';

const PET_URL_PATTERN = /\/pets\/([^/?]+)$/;

/** Matches the queries of the pet and of its individually fetched photos. */
function listAlbumFilters(petId: string): QueryFilters[] {
  const photoIds = queryClient
    .getQueriesData<Photo>(matchResourceType('photo'))
    .flatMap(([, photo]) => (photo?.petId === petId ? photo.id : []));
  return [petId, ...photoIds].map(matchResource);
}

/** A query is active while a mounted screen displays it. */
function isAlbumOpen(petId: string): boolean {
  return listAlbumFilters(petId).some(
    (filters) => queryClient.getQueriesData({ ...filters, type: 'active' }).length > 0,
  );
}

function evictAlbum(petId: string): void {
  discardPetUploads(petId);
  queryClient.setQueryData(
    listPetsOptions().queryKey,
    (list) => list && { items: list.items.filter(({ id }) => id !== petId) },
  );
  for (const filters of listAlbumFilters(petId)) {
    queryClient.removeQueries(filters);
  }
  // Neither cache is keyed by pet, so other albums load their images again.
  queryClient.removeQueries({ queryKey: [MEDIA_URL_QUERY_KEY] });
  void Image.clearMemoryCache();
  void invalidateOverview();
}

/** Returns to My Pets and drops everything that is cached of the album. */
export function exitAlbum(petId: string): void {
  router.dismissTo('/');
  evictAlbum(petId);
}

function handleAlbumLoss(petId: string, reason: AlbumLossReason): void {
  if (isAlbumOpen(petId)) {
    setAlbumLossReason(reason);
    exitAlbum(petId);
  } else {
    evictAlbum(petId);
  }
}

export function handleSeatRevoked(petId: string): void {
  handleAlbumLoss(petId, 'seat_revoked');
}

/**
 * Only a 404 from `GET /pets/:id` proves that the pet is deleted: a PATCH also returns it for a
 * missing cover photo. Any other 404 is a reason to send that request.
 */
function handleNotFound(method: string | undefined, url: string): void {
  const petId = PET_URL_PATTERN.exec(url)?.[1];
  if (method === 'get' && petId) {
    handleAlbumLoss(petId, 'not_found');
  } else {
    void queryClient.invalidateQueries(matchResourceType('pet'), { cancelRefetch: false });
  }
}

function handleErrorResponse(error: AxiosError): void {
  const url = error.config?.url ?? '';
  const { code, details } = getErrorBody(error) ?? {};
  // The errors of a seat preview concern that seat, not the owner who requested it.
  if (url.includes('asSeatId=')) {
    return;
  }
  if (code === 'not_found') {
    handleNotFound(error.config?.method, url);
  } else if ((code === 'seat_revoked' || code === 'album_closed') && details?.petId) {
    handleAlbumLoss(details.petId, code);
  }
}

/** An album that is not open makes no request that could fail, so My Pets reveals its loss. */
function evictUnlistedAlbums({ items }: ListPetsResponse): void {
  const cachedPets = queryClient.getQueryData(listPetsOptions().queryKey)?.items ?? [];
  for (const { id, capabilities } of cachedPets) {
    if (capabilities.leave && !items.some((pet) => pet.id === id) && !isAlbumOpen(id)) {
      evictAlbum(id);
    }
  }
}

/** Checks every API response for the loss of an album. */
export function observeAlbumAccess(): void {
  client.instance.interceptors.response.use(
    (response) => {
      if (response.config.method === 'get' && response.config.url?.endsWith('/pets')) {
        evictUnlistedAlbums(response.data);
      }
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error)) {
        handleErrorResponse(error);
      }
      throw error;
    },
  );
}
