import device from "./ja-device.json";
import discrimination from "./ja-discrimination.json";
import methods from "./ja-methods.json";
import paper from "./ja-paper.json";
import report from "./ja-report.json";
import app from "./ja.json";

export default { ...app, ...device, ...discrimination, ...methods, ...paper, ...report };
