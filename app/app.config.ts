import type { ExpoConfig } from "expo/config";

const { env } = process;

if (env.EAS_BUILD && !env.EXPO_PUBLIC_API_URL?.startsWith("https://")) {
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's https address.");
}

const identifier = "com.amrai.app";
const hosts = env.EXPO_PUBLIC_API_URL ? [new URL(env.EXPO_PUBLIC_API_URL).hostname] : [];
const linkedPaths = ["/stays", "/trips", "/trip-pages", "/shortlists", "/host"];
const googleScheme = env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split(".").reverse().join(".");

export default {
  name: "Amrai",
  slug: "amrai",
  version: "1.0.0",
  scheme: "amrai",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  extra: { eas: { projectId: env.EAS_PROJECT_ID } },
  web: {
    output: "single",
    favicon: "./assets/favicon.png",
    description: "Find and book verified farmhouses across India.",
  },
  ios: {
    bundleIdentifier: identifier,
    associatedDomains: hosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription: "Take photos of your farmhouse, or of your ID for verification.",
      NSPhotoLibraryUsageDescription:
        "Choose photos of your farmhouse, or of your ID for verification.",
      // Razorpay offers only the UPI apps that iOS lets it look for.
      LSApplicationQueriesSchemes: ["tez", "phonepe", "paytmmp", "credpay", "bhim"],
    },
  },
  android: {
    package: identifier,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#17432F" },
    googleServicesFile: env.GOOGLE_SERVICES_JSON,
    // Saved trips hold addresses and phone numbers.
    allowBackup: false,
    // Expo's template and the map ask for these. The system's picker and camera need none.
    blockedPermissions: [
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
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
