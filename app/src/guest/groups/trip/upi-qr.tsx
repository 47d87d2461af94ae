import { t } from "@amrai/core/translate";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { radius, space } from "../../../ui/theme";

export function UpiQr({ link }: { link: string }) {
  return (
    <View accessible role="img" aria-label={t("UPI QR code")} style={styles.margin}>
      <QRCode value={link} size={190} />
    </View>
  );
}

// Scanners need black on white with a clear margin, in the dark theme too.
const styles = StyleSheet.create({
  margin: { padding: space(5), borderRadius: radius.large, backgroundColor: "white" },
});
