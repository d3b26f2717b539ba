declare module '*.wasm' {
  /** A Metro asset, for `Asset.fromModule`. */
  const assetModule: number;
  export default assetModule;
}
