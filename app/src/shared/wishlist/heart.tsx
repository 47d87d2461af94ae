import { t } from "@amrai/core/translate";
import HeartIcon from "lucide-react-native/icons/heart";
import type { StyleProp, ViewStyle } from "react-native";
import { useIsSignedIn } from "../../api/session";
import { useNav } from "../../navigation/use-nav";
import { IconButton } from "../../ui/button";
import { saveAfterSignIn, setSaved, useIsSaved } from "./use-wishlist";

interface HeartProps {
  propertyId: string;
  name: string;
  style?: StyleProp<ViewStyle>;
}

export function Heart({ propertyId, name, style }: HeartProps) {
  const nav = useNav();
  const isSignedIn = useIsSignedIn();
  const saved = useIsSaved(propertyId);
  const press = () => {
    if (isSignedIn) return setSaved(propertyId, !saved);
    saveAfterSignIn(propertyId);
    nav.go("SignIn");
  };
  return (
    <IconButton
      role="checkbox"
      aria-checked={saved}
      label={t("Save {name}", { name })}
      icon={HeartIcon}
      color={saved ? "accent" : "text"}
      filled={saved}
      onPress={press}
      variant="floating"
      style={style}
    />
  );
}
