import type { Feature } from "../../platform/feature";
import { copyJournalEntry } from "./journal";

export const journal: Feature = { jobs: [copyJournalEntry] };
