const { readFile, writeFile } = require("node:fs/promises");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const source = "LauncherActivity.kt";

/**
 * Gives Android's icon an activity of its own, which leaves a running app as it is.
 *
 * `MainActivity` has to be `singleTask`, or a link in a chat would start a second copy of the app.
 * Starting such an activity closes all that lie over it. So a guest who fetched their bank's OTP
 * and came back by the icon would find Razorpay's sheet gone.
 */
module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, declareLauncher), ["android", copyLauncher]);

function declareLauncher(config) {
  const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const main = getMainActivityOrThrow(config.modResults);
  const filters = main["intent-filter"];
  // Prebuild may be run again over what it generated before.
  if (!filters.some(isForIcon)) return config;
  main["intent-filter"] = filters.filter((filter) => !isForIcon(filter));
  getMainApplicationOrThrow(config.modResults).activity.push({
    $: {
      "android:name": ".LauncherActivity",
      "android:exported": "true",
      "android:theme": main.$["android:theme"],
      "android:screenOrientation": config.orientation,
    },
    "intent-filter": filters.filter(isForIcon),
  });
  return config;
}

function isForIcon({ category = [] }) {
  return category.some(({ $ }) => $["android:name"] === "android.intent.category.LAUNCHER");
}

async function copyLauncher(config) {
  const main = await AndroidConfig.Paths.getMainActivityAsync(config.modRequest.projectRoot);
  const code = `package ${config.android.package}\n\n${await readFile(path.join(__dirname, source))}`;
  await writeFile(path.join(path.dirname(main.path), source), code);
  return config;
}
