/** A draft may have no name yet. */
export const titleOf = ({ name }: { name: string }) => name || "Untitled listing";
