import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Photo } from '@/network/generated';
import { loadClip } from '@/services/clipPlayback';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

type PlaybackStatus = 'stopped' | 'playing' | 'paused' | 'failed';

interface ClipState {
  photoId: string;
  status: PlaybackStatus;
  /** Whether the player has this photo's clip, and not the previous one. */
  isLoaded: boolean;
}

export interface ClipPlayer extends ClipState {
  player: VideoPlayer;
  play: () => void;
  pause: () => void;
  seekBy: (seconds: number) => void;
}

/** One player for the viewer. A video starts by itself; a live photo's clip waits for `play`. */
export function useClipPlayer({ id: photoId, mediaType }: Photo): ClipPlayer {
  const player = useVideoPlayer(null, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  const initialState: ClipState = {
    photoId,
    isLoaded: false,
    status: mediaType === 'video' ? 'playing' : 'stopped',
  };
  const [state, setState] = useState(initialState);
  const [attemptCount, setAttemptCount] = useState(0);
  if (state.photoId !== photoId) {
    setState(initialState);
  }
  const { status, isLoaded } = state;
  const setStatus = (newStatus: PlaybackStatus): void =>
    setState((current) => ({ ...current, status: newStatus }));

  const handleLoad = useEffectEvent(() => {
    setState((current) => ({ ...current, isLoaded: true }));
    if (status === 'playing') {
      player.play();
    }
  });
  const handleFailure = useEffectEvent(() =>
    setState({ photoId, isLoaded: false, status: 'failed' }),
  );

  useEffect(() => {
    player.pause();
    if (mediaType !== 'jpg') {
      return loadClip(player, {
        photoId,
        onLoad: () => handleLoad(),
        onFailure: () => handleFailure(),
      });
    }
  }, [player, photoId, mediaType, attemptCount]);

  useEventListener(player, 'playToEnd', () => isLoaded && setStatus('stopped'));

  return {
    ...state,
    player,
    play() {
      setStatus('playing');
      if (status === 'failed') {
        setAttemptCount(attemptCount + 1);
      } else if (isLoaded) {
        if (status === 'stopped') {
          player.replay();
        }
        player.play();
      }
    },
    pause() {
      setStatus('paused');
      player.pause();
    },
    seekBy(seconds) {
      if (status === 'stopped') {
        setStatus('paused');
      }
      player.seekBy(seconds);
    },
  };
}
