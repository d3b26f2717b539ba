/** The directory of FileStorage that holds all files of one account. */
export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

export function getAttachmentPath(accountId: string, attachmentId: string): string {
  return `${getAccountDirectory(accountId)}/${attachmentId}`;
}
