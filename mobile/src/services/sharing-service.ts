interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface SharingService {
  /** Opens the share sheet with a message. */
  shareText(message: string): Promise<void>;
  /** Opens the share sheet with a text file, such as a JSON or CSV export. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copies that `shareFile` left for the receiving app to read. */
  deleteSharedFiles(): void;
  copyText(text: string): Promise<void>;
}
