// A FileSharer that downloads the file.
import type { FileSharer } from '@/services/FileSharer';

export const previewFileSharer: FileSharer = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
