// Hermes has no `Intl.PluralRules`, which messages need in English too.
import "intl-pluralrules";
