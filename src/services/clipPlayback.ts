import type { VideoPlayer } from 'expo-video';

import { getPhotoUrl } from '@/network/generated';

interface ClipOptions {
  photoId: string;
  /** Called after the first URL has loaded and after each renewal. */
  onLoad: () => void;
  onFailure: () => void;
}

/**
 * Loads a photo's clip into `player`. Range requests outlive a signed URL, so after a playback
 * error it gets a new URL and continues from the same position. Returns the unload function.
 */
export function loadClip(
  player: VideoPlayer,
  { photoId, onLoad, onFailure }: ClipOptions,
): () => void {
  let isActive = true;
  let canRenewUrl = true;
  let positionSeconds = 0;

  async function loadNewUrl(): Promise<void> {
    const resumeSeconds = positionSeconds;
    const { data } = await getPhotoUrl({ path: { id: photoId }, query: { variant: 'video' } });
    if (!isActive) return;
    await player.replaceAsync({ uri: data.url });
    if (!isActive) return;
    player.currentTime = resumeSeconds;
    onLoad();
  }

  function reportFailure(): void {
    if (isActive) {
      onFailure();
    }
  }

  const subscriptions = [
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (player.status === 'readyToPlay' && currentTime !== positionSeconds) {
        positionSeconds = currentTime;
        canRenewUrl = true;
      }
    }),
    player.addListener('statusChange', ({ status }) => {
      if (status !== 'error') return;
      // A second error without progress between them is not an expired URL.
      if (canRenewUrl) {
        canRenewUrl = false;
        loadNewUrl().catch(reportFailure);
      } else {
        reportFailure();
      }
    }),
  ];
  loadNewUrl().catch(reportFailure);

  return () => {
    isActive = false;
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
