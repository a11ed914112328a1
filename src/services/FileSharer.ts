// Passes a text file to the system's share sheet.

export interface TextFile {
  /** File name with its extension and no directory. */
  name: string;
  mimeType: 'application/json' | 'text/csv';
  /** Written as UTF-8, unchanged. */
  content: string;
}

export interface FileSharer {
  /** Resolves when the sheet closes, whether or not the user shared the file. */
  shareFile(file: TextFile): Promise<void>;
}
