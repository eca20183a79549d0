declare module '*.woff2' {
  const url: string;
  export default url;
}

declare module '*/ionicons.codepoints' {
  const codePoints: Record<string, number>;
  export default codePoints;
}
