export type PickSource = 'library' | 'camera';

export interface PickRequest {
  source: PickSource;
  maxCount: number;
  /** Offers videos and live photos as well as stills. */
  includesVideo: boolean;
}

/** Copies in the cache directory, which the caller deletes. */
export interface PickedAsset {
  uri: string;
  liveClipUri?: string;
}

export interface MediaPicker {
  /** Resolves to an empty list if the user cancels. */
  pickAssets(request: PickRequest): Promise<PickedAsset[] | 'denied'>;
  /** Returns, once, the result of a pick during which Android closed the app. Usually empty. */
  recoverAssets(): Promise<PickedAsset[]>;
}
