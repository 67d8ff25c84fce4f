// Builds what can be built without Apple's or Google's tools, and holds the result to exactly what
// the app means to ask for.
import plist from "@expo/plist";
import { AndroidConfig, XML } from "expo/config-plugins";
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const scratch = mkdtempSync(path.join(tmpdir(), "beatpath-"));
const read = (file: string): string => readFileSync(path.join(scratch, file), "utf8");

function expo(...args: string[]): void {
  execFileSync("npx", ["expo", ...args], { env: { ...process.env, CI: "1", EXPO_OFFLINE: "1" } });
}

function checkBundles(): void {
  expo("export", "-p", "ios", "-p", "android", "--source-maps", "--output-dir", "dist");
  for (const platform of ["ios", "android"]) {
    const folder = `dist/_expo/static/js/${platform}`;
    const [map] = readdirSync(folder).filter((name) => name.endsWith(".map"));
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${folder}/${map}`, "utf8"));
    assert(sources.includes("/client/index.tsx"));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|e2e|bench|client\/__tests__)\//.test(source)),
      [],
    );
    console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/`);
  }
}

function checkIos(): void {
  const info = plist.parse(read("ios/Beatpath/Info.plist"));
  assert.deepEqual(
    Object.keys(info)
      .filter((key) => /Usage|BackgroundModes|Backup|FileSharing/.test(key))
      .sort(),
    [
      "NSHealthShareUsageDescription",
      "NSHealthUpdateUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
    ],
  );
  assert.deepEqual(
    { ...plist.parse(read("ios/Beatpath/Beatpath.entitlements")) },
    { "com.apple.developer.healthkit": true },
  );
  assert.equal(plist.parse(read("ios/Beatpath/PrivacyInfo.xcprivacy")).NSPrivacyTracking, false);
  assert.match(
    read("ios/Beatpath/AppDelegate.swift"),
    /didFinishLaunching.*\["SQLite", "photos"\].*isExcludedFromBackup = true.*startReactNative/s,
  );
  console.log("iOS: usage texts, entitlements and backup settings are as listed");
}

async function checkAndroid(): Promise<void> {
  const main = "android/app/src/main";
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(
    `${scratch}/${main}/AndroidManifest.xml`,
  );
  const permissions = (node?: string): string[] =>
    (document.manifest["uses-permission"] ?? [])
      .filter(({ $ }) => $["tools:node"] === node)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();
  assert.deepEqual(permissions(), [
    "INTERNET",
    "WRITE_EXTERNAL_STORAGE",
    "health.READ_DISTANCE",
    "health.READ_EXERCISE",
    "health.READ_EXERCISE_ROUTES",
    "health.READ_HEALTH_DATA_HISTORY",
    "health.READ_HEART_RATE",
  ]);
  assert.deepEqual(permissions("remove"), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "CAMERA",
    "READ_EXTERNAL_STORAGE",
    "READ_MEDIA_VISUAL_USER_SELECTED",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "VIBRATE",
  ]);

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document).$;
  assert.equal(application["android:allowBackup"], "false");
  assert.equal(application["android:dataExtractionRules"], "@xml/no_extraction");
  const everything = [
    {
      exclude: ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
        $: { domain, path: "." },
      })),
    },
  ];
  assert.deepEqual(
    JSON.parse(JSON.stringify(await XML.parseXMLAsync(read(`${main}/res/xml/no_extraction.xml`)))),
    {
      "data-extraction-rules": { "cloud-backup": everything, "device-transfer": everything },
    },
  );
  assert.match(read("android/gradle.properties"), /^android\.minSdkVersion=26$/m);
  assert.match(
    read(`${main}/java/app/beatpath/MainActivity.kt`),
    /beatpath:\/\/privacy.*intent = linked\(intent\).*super\.onCreate/s,
  );
  console.log("Android: permissions and backup settings are as listed");
}

async function check(): Promise<void> {
  for (const entry of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(entry, path.join(scratch, entry), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(scratch, "node_modules"));
  expo("prebuild", scratch, "--no-install");
  checkIos();
  await checkAndroid();
  checkBundles();
}

void check().finally(() => rmSync(scratch, { recursive: true }));
