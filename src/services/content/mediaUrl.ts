export function isRemoteUrl(url: string): boolean {
  return /^https?:/i.test(url);
}

/** Identifies the file behind `url`. A signed URL's query differs between replies. */
export function stripSignature(url: string): string {
  return isRemoteUrl(url) ? url.replace(/\?.*/, '') : url;
}
