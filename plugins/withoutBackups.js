// Keeps health data and copied photos out of iCloud, Google backups and phone-to-phone transfer.
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  XML,
} = require("expo/config-plugins");
const path = require("node:path");

// No Expo module can set this flag. It is set on the folders, so journal files are covered too.
const EXCLUDE_FOLDERS = `    for name in ["SQLite", "photos"] {
      var folder = URL.documentsDirectory.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }`;

function withoutICloud(config) {
  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDERS,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: "beatpath-backups",
      comment: "//",
    }).contents;
    return mod;
  });
}

// From Android 12, `allowBackup: false` no longer stops a transfer to a new phone.
function withoutAndroidTransfer(config) {
  const exclude = ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
    $: { domain, path: "." },
  }));
  const withRules = withDangerousMod(config, [
    "android",
    async (mod) => {
      await XML.writeXMLAsync({
        path: path.join(
          mod.modRequest.platformProjectRoot,
          "app/src/main/res/xml/no_extraction.xml",
        ),
        xml: {
          "data-extraction-rules": { "cloud-backup": { exclude }, "device-transfer": { exclude } },
        },
      });
      return mod;
    },
  ]);
  return withAndroidManifest(withRules, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/no_extraction";
    return mod;
  });
}

module.exports = (config) => withoutAndroidTransfer(withoutICloud(config));
