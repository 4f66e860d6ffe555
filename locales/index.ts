import device from "./device.json";
import general from "./ja.json";
import methods from "./methods.json";

export default { ...general, ...methods, ...device };
