import { moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { createSerialQueue } from '../../createSerialQueue';
import type { PaperSize, PdfExporter } from '../ports';
import { createExportFile } from './exportFiles';

const LANDSCAPE_POINTS: Record<PaperSize, { width: number; height: number }> = {
  letter: { width: 792, height: 612 },
  a4: { width: 842, height: 595 },
};

/** iOS ignores the document's `@page` margin, and by default prints no backgrounds, on a tinted page. */
const IOS_OPTIONS = { padding: 36, bgColor: '#FFFFFF', shouldPrintBackgrounds: true };

/** Android rejects a second conversion while one runs, and iOS never settles the first. */
const enqueue = createSerialQueue();

export const pdfExporter: PdfExporter = {
  async renderPdf({ html, fileName, paperSize }) {
    const { filePath } = await enqueue(() =>
      generatePDF({ html, ...LANDSCAPE_POINTS[paperSize], ...IOS_OPTIONS }),
    );
    // The library's `fileName` option gets a random suffix on Android, so the file is renamed instead.
    return createExportFile({ fileName, mimeType: 'application/pdf' }, (path) => moveFile(filePath, path));
  },
};
