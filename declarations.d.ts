// Metro turns an imported asset into a module id for expo-asset and expo-font.
declare module "*.md" {
  const asset: number;
  export default asset;
}

declare module "*.ttf" {
  const asset: number;
  export default asset;
}
