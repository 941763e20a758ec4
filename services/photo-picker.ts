export interface PickedPhoto {
  widthPx: number;
  heightPx: number;
  /** Returns an upright JPEG of at most `MAX_IMAGE_SIDE_PX`. Rejects if the file is unreadable. */
  readAsJpeg: () => Promise<Uint8Array>;
}

/** Both functions resolve to null if the user cancels. */
export interface PhotoPicker {
  /** Requires the camera permission. */
  takePhoto: () => Promise<PickedPhoto | null>;
  pickPhoto: () => Promise<PickedPhoto | null>;
}
