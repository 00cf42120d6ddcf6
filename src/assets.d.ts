declare module '*.png' {
  /** A Metro asset reference. */
  const source: number;
  export default source;
}
