import { JPEG_QUALITY, type MediaConverter } from '@/platform/MediaConverter';

async function saveAsJpeg(element: HTMLImageElement | HTMLVideoElement): Promise<string> {
  const bitmap = await createImageBitmap(element);
  const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return URL.createObjectURL(jpeg);
}

/** Chromium cannot decode HEIC, so the preview leaves such a file out. */
export const browserMediaConverter: MediaConverter = {
  async convertToJpeg(imageUri) {
    const image = Object.assign(new Image(), { src: imageUri });
    await image.decode();
    return saveAsJpeg(image);
  },

  async createPosterFrame(videoUri) {
    const video = document.createElement('video');
    await new Promise((resolve, reject) => {
      Object.assign(video, { onseeked: resolve, onerror: reject, src: videoUri });
      // A video outside the document decodes a frame only when it seeks.
      video.currentTime = 0.001;
    });
    return saveAsJpeg(video);
  },
};
