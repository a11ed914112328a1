// A FileSharer that records the shared files, or rejects with `error`.
import type { FileSharer, TextFile } from '@/services/FileSharer';

export class FakeFileSharer implements FileSharer {
  error: Error | null = null;
  readonly sharedFiles: TextFile[] = [];

  async shareFile(file: TextFile) {
    if (this.error !== null) {
      throw this.error;
    }
    this.sharedFiles.push(file);
  }
}
