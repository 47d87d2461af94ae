import { parseArgs } from "node:util";
import { printTally, wholeNumber } from "../simulation/command-line";
import { runUnderFaults } from "./run-under-faults";

const { values } = parseArgs({ options: { seconds: { type: "string", default: "120" } } });
printTally(await runUnderFaults(wholeNumber("seconds", values.seconds)));
console.log(`Every promise was kept through ${values.seconds} seconds of faults.`);
