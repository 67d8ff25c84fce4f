// Health Connect asks for the privacy policy with an intent that React Native does not pass on.
// This turns that intent into a link, which the navigator opens as the Privacy screen.
const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const ADDITIONS = [
  {
    tag: "beatpath-privacy-link",
    anchor: /override fun onCreate/,
    newSrc: `  private fun linked(asked: android.content.Intent): android.content.Intent = when (asked.action) {
    "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE", "android.intent.action.VIEW_PERMISSION_USAGE" ->
      android.content.Intent(android.content.Intent.ACTION_VIEW, android.net.Uri.parse("beatpath://privacy"))
    else -> asked
  }

  override fun onNewIntent(intent: android.content.Intent) = super.onNewIntent(linked(intent))`,
  },
  {
    tag: "beatpath-privacy-launch",
    anchor: /super\.onCreate\(/,
    newSrc: "    intent = linked(intent)",
  },
];

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = ADDITIONS.reduce(
      (src, addition) =>
        CodeGenerator.mergeContents({ ...addition, src, offset: 0, comment: "//" }).contents,
      mod.modResults.contents,
    );
    return mod;
  });
