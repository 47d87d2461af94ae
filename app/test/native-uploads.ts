import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

const fromNetworking = (name: string) => require(`react-native/Libraries/Network/${name}`).default;

interface NativeUpload {
  url: string;
  headers: Record<string, string>;
  /** The multipart parts, as the phone's own networking is handed them. */
  parts: object[];
  report: (sent: number, total: number) => Promise<void>;
  answer: (status: number, body: unknown) => Promise<void>;
  loseSignal: () => Promise<void>;
}

let requestCount = 0;

/** Runs React Native's real FormData and XMLHttpRequest, and stands in for the native side of them. */
export function catchUploads(): NativeUpload[] {
  const { installFormDataPatch } = jest.requireActual("expo/src/winter/FormData");
  globalThis.FormData = installFormDataPatch(fromNetworking("FormData"));
  globalThis.XMLHttpRequest = fromNetworking("XMLHttpRequest");

  const uploads: NativeUpload[] = [];
  jest
    .spyOn(fromNetworking("RCTNetworking"), "sendRequest")
    .mockImplementation((...args: any[]) => {
      const [, , url, headers, body, , , , onStarted] = args;
      const id = ++requestCount;
      const emit = (event: string, ...details: unknown[]) =>
        act(async () => DeviceEventEmitter.emit(event, [id, ...details]));
      onStarted(id);
      uploads.push({
        url,
        headers,
        parts: fromNetworking("convertRequestBody")(body).formData,
        report: (sent, total) => emit("didSendNetworkData", sent, total),
        async answer(status, reply) {
          await emit("didReceiveNetworkResponse", status, {}, url);
          await emit("didReceiveNetworkData", JSON.stringify(reply));
          await emit("didCompleteNetworkResponse", null, false);
        },
        loseSignal: () => emit("didCompleteNetworkResponse", "The connection was lost.", false),
      });
    });
  return uploads;
}
