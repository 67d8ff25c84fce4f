import { retry } from "es-toolkit/function";
import { attemptAsync } from "es-toolkit/util";

/** Opens each file for writing and writes nothing, which fails while another page holds it. */
async function touchFiles(): Promise<void> {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
  for await (const file of folder.values()) {
    if (file.kind === "file") await (await file.createWritable()).abort();
  }
}

/**
 * A killed app lets go of its files at once, but after a reload a busy database worker can keep
 * them for two seconds. If they are still held after that, the app says that it cannot open them.
 */
export async function databaseFilesReleased(): Promise<void> {
  await attemptAsync(() =>
    retry(touchFiles, {
      retries: 50,
      delay: 100,
      shouldRetry: (error) => error instanceof Error && error.name === "NoModificationAllowedError",
    }),
  );
}
