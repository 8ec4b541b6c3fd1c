// Metro resolves each of these files to a module that `expo-asset` accepts.

declare module '*.mbtiles' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.pbf' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.wasm' {
  const assetModule: number;
  export default assetModule;
}
