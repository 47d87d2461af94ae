// A real icon is a dozen components, and icons would be a third of all that a test draws.
export default "Icon";
