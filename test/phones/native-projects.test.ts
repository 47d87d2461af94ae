import { execFile } from "node:child_process";
import { cp, mkdir, mkdtemp, readdir, readFile, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import sharp from "sharp";
import { beforeAll, describe, expect, it } from "vitest";
import version from "../../app/version.json";

const settings = {
  EAS_BUILD: "true",
  EAS_BUILD_PROFILE: "production",
  EAS_PROJECT_ID: "the-project",
  EXPO_PUBLIC_API_URL: "https://amrai.test",
  EXPO_PUBLIC_APP_STORE_ID: "1234567890",
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "ios-client.apps.googleusercontent.com",
  GOOGLE_SERVICES_JSON: "google-services.json",
};

let project: string;

beforeAll(async () => {
  project = await mkdtemp(path.join(tmpdir(), "amrai-prebuild-"));
  for (const name of ["app.config.ts", "package.json", "version.json", "plugins"]) {
    await cp(path.join("app", name), path.join(project, name), { recursive: true });
  }
  await symlink(path.resolve("node_modules"), path.join(project, "node_modules"), "junction");
  await writeFile(path.join(project, settings.GOOGLE_SERVICES_JSON), "{}");
  // Most of a prebuild's time goes on scaling the icons down, which is quick from small ones.
  await mkdir(path.join(project, "assets"));
  for (const name of (await readdir("app/assets")).filter((each) => each.endsWith(".png"))) {
    await sharp(`app/assets/${name}`)
      .resize(16)
      .toFile(path.join(project, "assets", name));
  }
  await expo(["prebuild", "--no-install"], settings);
  return () => rm(project, { recursive: true });
});

describe("Android's project", () => {
  const manifest = () => read("android/app/src/main/AndroidManifest.xml");
  const activityWith = async (text: string) =>
    (await manifest()).match(/<activity .*?<\/activity>/g)!.filter((each) => each.includes(text));

  it("starts from its icon without closing Razorpay's sheet, and opens links in one copy", async () => {
    const [launcher, ...otherLaunchers] = await activityWith("category.LAUNCHER");
    expect(launcher).toContain('android:name=".LauncherActivity"');
    expect(launcher).not.toContain("launchMode");
    expect(otherLaunchers).toEqual([]);
    expect(await read("android/app/src/main/java/com/amrai/app/LauncherActivity.kt")).toMatch(
      /^package com\.amrai\.app/,
    );

    const [main] = await activityWith('android:host="amrai.test" android:pathPrefix="/trips"');
    expect(main).toContain('android:launchMode="singleTask"');
    expect(main).toContain('android:scheme="amrai"');
    expect(main).toContain('android:screenOrientation="portrait"');
  });

  it("opens every link that a text holds", async () => {
    const links = (await readFile("docs/texts.md", "utf8")).match(/(?<=\{site\})\/\w+/g)!;
    for (const link of new Set(links)) expect(await manifest()).toContain(`pathPrefix="${link}"`);
  });

  it("asks for no permission that it doesn't use, and keeps saved trips out of backups", async () => {
    const asked = (await manifest()).matchAll(/android\.permission\.(\w+)"(?![^>]*"remove")/g);
    expect([...asked].map(([, name]) => name)).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "VIBRATE",
    ]);
    expect(await manifest()).toContain('android:allowBackup="false"');
  });

  it("gets pushes, and updates for its own release", async () => {
    expect(await read("android/app/build.gradle")).toContain("com.google.gms.google-services");
    expect(await manifest()).toContain(
      'UPDATE_URL" android:value="https://u.expo.dev/the-project"',
    );
    expect(await read("android/app/src/main/res/values/strings.xml")).toContain(
      `"expo_runtime_version">${version.release}<`,
    );
  });
});

describe("the iOS project", () => {
  const info = () => read("ios/Amrai/Info.plist");

  it("has scenes, stays upright, and finds its way to UPI apps and back from Google", async () => {
    expect(await info()).toContain("<key>UIApplicationSceneManifest</key>");
    expect(await info()).not.toContain("Landscape");
    expect(await info()).toContain("<key>LSApplicationQueriesSchemes</key><array><string>tez<");
    expect(await info()).toContain("<string>com.googleusercontent.apps.ios-client</string>");
  });

  it("is entitled to Sign in with Apple", async () => {
    expect(await read("ios/Amrai/Amrai.entitlements")).toContain("com.apple.developer.applesignin");
  });

  it("gives a reason of its own for all that its libraries could ask for", async () => {
    const reasons = [...(await info()).matchAll(/<key>NS(\w+)UsageDescription</g)];
    expect(reasons.map(([, name]) => name).join(" ")).toBe(
      "CalendarsFullAccess Calendars Camera LocationWhenInUse Motion PhotoLibrary RemindersFullAccess Reminders",
    );
    expect(await info()).not.toContain("Allow $(PRODUCT_NAME)");
    expect(await read("ios/Amrai/Supporting/hi.lproj/InfoPlist.strings")).toMatch(
      /NSCameraUsageDescription"? = "\p{Script=Devanagari}/u,
    );
  });

  it("declares no tracking, and the same data as the manual's answers for the stores", async () => {
    const privacy = await read("ios/Amrai/PrivacyInfo.xcprivacy");
    expect(privacy).toContain("<key>NSPrivacyTracking</key><false/>");
    const declared = privacy.matchAll(/DataType<\/key><string>NSPrivacyCollectedDataType(\w+)/g);
    const answered = (await readFile("docs/app-stores.md", "utf8")).matchAll(/^\| `(\w+)`/gm);
    expect([...declared].map(([, kind]) => kind)).toEqual([...answered].map(([, kind]) => kind));
  });

  it("gets updates for its own release", async () => {
    const updates = await read("ios/Amrai/Supporting/Expo.plist");
    expect(updates).toContain(`RuntimeVersion</key><string>${version.release}<`);
    expect(updates).toContain("https://u.expo.dev/the-project");
  });
});

it.each([
  ["android", "GOOGLE_SERVICES_JSON"],
  ["ios", "EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID, EXPO_PUBLIC_APP_STORE_ID"],
])("a production build for %s stops, and names each setting that it lacks", async (name, own) => {
  const env = { EAS_BUILD: "true", EAS_BUILD_PROFILE: "production", EAS_BUILD_PLATFORM: name };
  await expect(expo(["config"], env)).rejects.toThrow(
    `Set EAS_PROJECT_ID, ${own}, EXPO_PUBLIC_API_URL`,
  );
});

function expo(command: string[], env: object) {
  return promisify(execFile)(process.execPath, ["node_modules/expo/bin/cli", ...command], {
    cwd: project,
    env: { PATH: process.env.PATH, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  });
}

/** A generated file, as one line. */
async function read(name: string) {
  return (await readFile(path.join(project, name), "utf8")).replace(/\s*\n\s*/g, "");
}
