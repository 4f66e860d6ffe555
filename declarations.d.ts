// Metro turns an imported font into a module id for expo-asset and expo-font.
declare module "*.ttf" {
  const asset: number;
  export default asset;
}
