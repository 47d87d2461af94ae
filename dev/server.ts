import { startInTerminal } from "./start-in-terminal";

await startInTerminal();
