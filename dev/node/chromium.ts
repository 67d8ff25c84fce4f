import type { LaunchOptions } from "@playwright/test";
import { sync as which } from "which";

const executablePath =
  process.env.CHROMIUM_PATH ??
  ["chromium", "chromium-browser", "google-chrome"]
    .map((name) => which(name, { nothrow: true }))
    .find(Boolean);

if (!executablePath) throw new Error("Put Chromium on the PATH, or name it in CHROMIUM_PATH.");

export const SYSTEM_CHROMIUM: LaunchOptions = { executablePath };
