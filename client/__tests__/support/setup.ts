import { configureGlobal } from "fast-check";

process.env.TZ = "UTC";
configureGlobal({ seed: 20270107, numRuns: 200 });
