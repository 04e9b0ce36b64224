import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Photo } from '@/network/generated';
import { loadClip } from '@/services/clipPlayback';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

interface ClipState {
  photoId: string;
  status: 'stopped' | 'playing' | 'paused' | 'failed';
  /** How many URLs of this photo's clip have loaded. At 0 the player has the previous clip. */
  loadCount: number;
}

export interface ClipPlayer {
  player: VideoPlayer;
  status: ClipState['status'];
  isLoaded: boolean;
  play: () => void;
  pause: () => void;
  seekBy: (seconds: number) => void;
}

/** A video starts by itself; a live photo's clip waits for `play`. */
function createInitialState({ id, mediaType }: Photo): ClipState {
  return { photoId: id, status: mediaType === 'video' ? 'playing' : 'stopped', loadCount: 0 };
}

/** The viewer's one player, which follows the current photo. */
export function useClipPlayer(photo: Photo): ClipPlayer {
  const player = useVideoPlayer(null, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  const [state, setState] = useState(createInitialState(photo));
  const [retryCount, setRetryCount] = useState(0);
  if (state.photoId !== photo.id) {
    setState(createInitialState(photo));
  }
  const { status, loadCount } = state;
  const isLoaded = loadCount > 0;

  function setStatus(newStatus: ClipState['status']): void {
    setState((current) => ({ ...current, status: newStatus }));
  }

  useEffect(() => {
    if (photo.mediaType !== 'jpg') {
      return loadClip(player, {
        photoId: photo.id,
        onLoad: () => setState((current) => ({ ...current, loadCount: current.loadCount + 1 })),
        onFailure: () => setState({ photoId: photo.id, status: 'failed', loadCount: 0 }),
      });
    }
  }, [player, photo.id, photo.mediaType, retryCount]);

  useEffect(() => {
    if (status === 'playing' && loadCount > 0) {
      player.play();
    } else {
      player.pause();
    }
  }, [player, status, loadCount]);

  // The phone pauses playback when the app leaves the foreground.
  useEffect(() => {
    if (status === 'playing') {
      const subscription = AppState.addEventListener('change', () => setStatus('paused'));
      return () => subscription.remove();
    }
  }, [status]);

  useEventListener(player, 'playToEnd', () => isLoaded && setStatus('stopped'));

  return {
    player,
    status,
    isLoaded,
    play() {
      if (status === 'failed') {
        setRetryCount(retryCount + 1);
      } else if (status === 'stopped' && isLoaded) {
        player.replay();
      }
      setStatus('playing');
    },
    pause: () => setStatus('paused'),
    seekBy(seconds) {
      if (status === 'stopped') {
        setStatus('paused');
      }
      player.seekBy(seconds);
    },
  };
}
