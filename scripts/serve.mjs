import { createServer } from "node:http";
import { join } from "node:path";
import sirv from "sirv";
import { ROOT } from "./run.mjs";

// The browser keeps data per origin, so another port would look like an empty app.
const port = Number(process.env.PORT ?? 4120);

createServer(sirv(join(ROOT, "dist"), { single: true, dev: true }))
  .on("error", (error) => {
    console.error(
      error.code === "EADDRINUSE"
        ? `Port ${port} is taken. Stop what is using it, or set PORT.`
        : error,
    );
    process.exit(1);
  })
  .listen(port, "127.0.0.1", () => console.log(`The app is at http://localhost:${port}`));
