import { languageNames, languages } from "@amrai/core/language";
import type { Language } from "@amrai/core/language";
import { t } from "@amrai/core/translate";
import { useMutation } from "@tanstack/react-query";
import Check from "lucide-react-native/icons/check";
import { useState } from "react";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { chooseLanguage, useLanguage } from "../api/language";
import { Divided } from "../ui/divider";
import { Icon } from "../ui/icon";
import { Notice } from "../ui/notice";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";
import { useColors } from "../ui/theme";
import { Touchable } from "../ui/touchable";

/** `children` draws whatever opens it. */
export function LanguagePicker({ children }: { children: (open: () => void) => ReactNode }) {
  const current = useLanguage();
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const change = useMutation({
    mutationFn: (language: Language) => chooseLanguage({ language, isUnsent: true }),
    onSuccess: () => setOpen(false),
  });
  return (
    <>
      {children(() => {
        change.reset();
        setOpen(true);
      })}
      <Sheet open={open} onClose={() => setOpen(false)} title={t("Language")}>
        <Divided role="radiogroup" aria-label={t("Language")}>
          {languages.map((language) => (
            <Touchable
              key={language}
              role="radio"
              aria-checked={language === current}
              onPress={() => change.mutate(language)}
              style={styles.row}
            >
              <Text flex variant="large" style={styles.name}>
                {languageNames[language]}
              </Text>
              {language === current && <Icon icon={Check} color="primary" />}
              {change.isPending && language === change.variables && (
                <ActivityIndicator color={colors.primary} />
              )}
            </Touchable>
          ))}
        </Divided>
        {change.isError && (
          <Notice
            tone="danger"
            message={t("We couldn't fetch that language. Check your connection and try again.")}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", minHeight: 56 },
  // In our own face, a browser would fetch each language's font just to show its name.
  name: { fontFamily: "System" },
});
