// The long form of the kill test that `npm test` runs with two kills for each moment.
import { run } from "./run.mjs";

run("npm", ["run", "test:e2e", "--", "kill-"], { env: { KILLS: "50" } });
