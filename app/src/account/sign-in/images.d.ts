/** Metro turns an imported picture into a source for `Image`. */
declare module "*.jpg" {
  const source: number;
  export default source;
}
