import type { ExpoConfig } from "expo/config";
import version from "./version.json";

const { env } = process;

if (env.EAS_BUILD) checkBuildSettings();

const identifier = "com.amrai.app";
const hosts = env.EXPO_PUBLIC_API_URL ? [new URL(env.EXPO_PUBLIC_API_URL).hostname] : [];
const linkedPaths = [
  "/stays",
  "/trips",
  "/trip-pages",
  "/shortlists",
  "/invitations",
  "/offers",
  "/messages",
  "/inbox",
  "/profile",
  "/sign-in",
  "/host",
];
const googleScheme = env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split(".").reverse().join(".");

/** What iOS shows when it asks for a permission. It follows the phone's language, and not the app's. */
const whyWeAsk = {
  en: {
    NSCameraUsageDescription:
      "Take photos of your farmhouse, of your ID or a document for verification, or to send in a message.",
    NSPhotoLibraryUsageDescription:
      "Choose photos of your farmhouse, of your ID or a document for verification, or to send in a message.",
    NSLocationWhenInUseUsageDescription: "Put your farmhouse's map pin where you are standing.",
    NSCalendarsUsageDescription: "Add your stay to your calendar.",
  },
  hi: {
    NSCameraUsageDescription:
      "अपने फ़ार्महाउस की, वेरिफ़िकेशन के लिए ID या दस्तावेज़ की, या मैसेज में भेजने के लिए फ़ोटो लें।",
    NSPhotoLibraryUsageDescription:
      "अपने फ़ार्महाउस की, वेरिफ़िकेशन के लिए ID या दस्तावेज़ की, या मैसेज में भेजने के लिए फ़ोटो चुनें।",
    NSLocationWhenInUseUsageDescription: "फ़ार्महाउस का मैप पिन अपनी अभी की जगह पर लगाएँ।",
    NSCalendarsUsageDescription: "अपना स्टे अपने कैलेंडर में जोड़ें।",
  },
};

export default {
  name: "Amrai",
  slug: "amrai",
  version: `${version.release}.${version.patch}`,
  // An update over the air reaches only the builds of its own release.
  runtimeVersion: version.release,
  updates: env.EAS_PROJECT_ID ? { url: `https://u.expo.dev/${env.EAS_PROJECT_ID}` } : undefined,
  orientation: "portrait",
  scheme: "amrai",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  locales: { en: { ios: whyWeAsk.en }, hi: { ios: whyWeAsk.hi } },
  extra: { eas: { projectId: env.EAS_PROJECT_ID } },
  web: {
    output: "single",
    favicon: "./assets/favicon.png",
    description: "Find and book verified farmhouses across India.",
  },
  ios: {
    bundleIdentifier: identifier,
    usesAppleSignIn: true,
    associatedDomains: hosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...whyWeAsk.en,
      // Razorpay offers only the UPI apps that iOS lets it look for.
      LSApplicationQueriesSchemes: ["tez", "phonepe", "paytmmp", "credpay", "bhim"],
    },
    privacyManifests: privacyManifest(),
  },
  android: {
    package: identifier,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#17432F" },
    googleServicesFile: env.GOOGLE_SERVICES_JSON,
    // Saved trips hold addresses and phone numbers.
    allowBackup: false,
    // Libraries ask for these. The system's picker, camera and form for an event need none.
    blockedPermissions: [
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      // If any SDK declared this, the picker would refuse to open the camera app without it.
      "android.permission.CAMERA",
    ],
    intentFilters: hosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: linkedPaths.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  plugins: [
    "./plugins/with-launcher",
    // Built with Xcode 27, an app with no scenes stops at its launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    // The App Store wants a reason for whatever a library could ask for, used or not.
    [
      "expo-location",
      {
        locationWhenInUsePermission: whyWeAsk.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: "Finding a location could use motion. Amrai doesn't use this.",
      },
    ],
    [
      "expo-calendar",
      {
        calendarPermission: whyWeAsk.en.NSCalendarsUsageDescription,
        remindersPermission: "The calendar could add reminders. Amrai doesn't use this.",
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 180,
        backgroundColor: "#FAF6EF",
        dark: { backgroundColor: "#131814" },
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: "#1F5A3D", defaultChannel: "bookings" },
    ],
    "expo-apple-authentication",
    "@maplibre/maplibre-react-native",
    ["react-native-permissions", { iosPermissions: ["Camera"] }],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ...(googleScheme
      ? [
          ["@react-native-google-signin/google-signin", { iosUrlScheme: googleScheme }] as [
            string,
            object,
          ],
        ]
      : []),
  ],
} satisfies ExpoConfig;

/** Without one of these an app builds and installs, and then fails in people's hands. */
function checkBuildSettings() {
  const isIos = env.EAS_BUILD_PLATFORM === "ios";
  const isNeeded = {
    EAS_PROJECT_ID: true,
    GOOGLE_SERVICES_JSON: !isIos,
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: isIos,
    EXPO_PUBLIC_APP_STORE_ID: isIos && env.EAS_BUILD_PROFILE === "production",
  };
  const missing = Object.entries(isNeeded).flatMap(([name, needed]) =>
    needed && !env[name] ? name : [],
  );
  if (!env.EXPO_PUBLIC_API_URL?.startsWith("https://")) missing.push("EXPO_PUBLIC_API_URL (https)");
  if (missing.length > 0) throw new Error(`Set ${missing.join(", ")}. See docs/phone-builds.md.`);
}

/** docs/app-stores.md says what each of these is, and must agree with it. */
function privacyManifest() {
  const linkedToPerson = [
    "Name",
    "EmailAddress",
    "PhoneNumber",
    "PhysicalAddress",
    "PreciseLocation",
    "UserID",
    "DeviceID",
    "PaymentInfo",
    "OtherFinancialInfo",
    "PurchaseHistory",
    "EmailsOrTextMessages",
    "PhotosorVideos",
    "OtherUserContent",
    "CustomerSupport",
    "ProductInteraction",
    "OtherDataTypes",
  ];
  // React Native and Expo's modules give these reasons in their own manifests.
  const reasons = {
    UserDefaults: ["CA92.1"],
    FileTimestamp: ["C617.1", "3B52.1"],
    SystemBootTime: ["35F9.1"],
    DiskSpace: ["E174.1"],
  };
  return {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [...linkedToPerson, "CrashData"].map((kind) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
      NSPrivacyCollectedDataTypeLinked: linkedToPerson.includes(kind),
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
    })),
    NSPrivacyAccessedAPITypes: Object.entries(reasons).map(([category, codes]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: codes,
    })),
  };
}
