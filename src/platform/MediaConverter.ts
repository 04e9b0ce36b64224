export const JPEG_QUALITY = 0.92;

/** Each method writes an upright JPEG to the cache directory and resolves to its URI. */
export interface MediaConverter {
  /** Keeps the full resolution, and drops all metadata. */
  convertToJpeg(imageUri: string): Promise<string>;
  createPosterFrame(videoUri: string): Promise<string>;
}
