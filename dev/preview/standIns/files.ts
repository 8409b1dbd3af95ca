import type { FilePicker, LocalFile, PdfExporter, Sharing } from '../../../src/utils/platform/ports';

function createLocalFile(blob: Blob, fileName: string): LocalFile {
  return { uri: URL.createObjectURL(blob), fileName, mimeType: blob.type };
}

/** A page cannot print to a file, so the preview's server does it: see `plugins/pdfRenderer.mts`. */
export const pdfExporter: PdfExporter = {
  async renderPdf({ html, fileName, paperSize }) {
    const response = await fetch(`/render-pdf?paperSize=${paperSize}`, { method: 'POST', body: html });
    if (!response.ok) {
      throw new Error(await response.text());
    }
    return createLocalFile(await response.blob(), fileName);
  },
};

/** Sharing a file downloads it. */
export const sharing: Sharing = {
  writeTextFile: ({ fileName, mimeType, text }) =>
    Promise.resolve(createLocalFile(new Blob([text], { type: mimeType }), fileName)),
  shareFile(file) {
    Object.assign(document.createElement('a'), { href: file.uri, download: file.fileName }).click();
    return Promise.resolve('shared');
  },
};

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const filePicker: FilePicker = {
  async pickTextFile({ maxBytes }) {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.size > maxBytes) {
      return { status: 'tooLarge' };
    }
    const bytes = await file.arrayBuffer();
    // The phone's decoder keeps a byte order mark, so this one does too.
    const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
    try {
      return { status: 'picked', fileName: file.name, text: decoder.decode(bytes) };
    } catch {
      return { status: 'notUtf8' };
    }
  },
};
