/** Its message completes a sentence about the event, and quotes nothing from it. */
export class ImpossibleEvent extends Error {}
