declare module '*.pmtiles' {
  /** The bundler's asset id, for `Asset.fromModule`. */
  const assetId: number;
  export default assetId;
}
