import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';

import { JPEG_QUALITY, type MediaConverter } from '../MediaConverter';

const POSTER_BOUNDS = { maxWidth: 2048, maxHeight: 2048 };

// A decoded bitmap takes tens of megabytes, so each is released without waiting for the collector.
async function saveAsJpeg(source: string | VideoThumbnail): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return uri;
}

// On iOS, `replaceAsync` resolves before the player has its item, and thumbnails need the item.
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') {
        resolve();
      } else if (status === 'error') {
        reject(new Error(`player failed to load its source: ${error?.message}`));
      }
    });
  });
}

export const phoneMediaConverter: MediaConverter = {
  convertToJpeg: saveAsJpeg,

  async createPosterFrame(videoUri) {
    const player = createVideoPlayer(videoUri);
    try {
      await waitUntilReady(player);
      const [frame] = await player.generateThumbnailsAsync([0], POSTER_BOUNDS);
      if (!frame) {
        throw new Error(`videoUri ${videoUri} has no frame at time 0`);
      }
      return await saveAsJpeg(frame).finally(() => frame.release());
    } finally {
      player.release();
    }
  },
};
