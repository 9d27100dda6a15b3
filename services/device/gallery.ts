export type GalleryService = {
  /** The URIs of the chosen images. Empty if the user cancels. */
  pickImages(selectionLimit: number): Promise<string[]>;
  /** The result of a pick during which Android ended the app. Empty if there is none. */
  takePendingImages(): Promise<string[]>;
};
