import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import sirv from "sirv";

/** Serves what `npm run dev:build` wrote, on a free port. */
export async function serveBuild(): Promise<{ url: string; stop: () => void }> {
  const server = createServer(sirv(path.join(__dirname, "../dist"), { etag: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
