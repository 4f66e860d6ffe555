import device from "./device.json";
import general from "./ja.json";
import methods from "./methods.json";
import overview from "./overview.json";

export default { ...general, ...methods, ...device, ...overview };
