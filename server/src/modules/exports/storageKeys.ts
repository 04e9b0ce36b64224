export function getArchivePrefix(exportId: string): string {
  return `exports/${exportId}`;
}

export function getArchiveKey(exportId: string): string {
  return `${getArchivePrefix(exportId)}/archive.zip`;
}
