/** The directory of FileStorage that holds all files of one account. */
export function getAccountDirectory(accountId: string): string {
  return `accounts/${accountId}`;
}

/** A file here that no attachment refers to is deleted at the next start. */
export function getAttachmentDirectory(accountId: string): string {
  return `${getAccountDirectory(accountId)}/attachments`;
}

export function getAttachmentPath(accountId: string, attachmentId: string): string {
  return `${getAttachmentDirectory(accountId)}/${attachmentId}`;
}
