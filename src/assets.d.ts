declare module '*.jpg' {
  /** The id under which Metro registers the image. */
  const assetId: number;
  export default assetId;
}
