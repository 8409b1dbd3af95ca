import { createFileSystem, createNativeError, loadAdapter } from './loadAdapter';

const LOGBOOK = { html: '<p>March</p>', fileName: 'Café #2 logbook.pdf', paperSize: 'letter' };
const CSV = { fileName: 'Pool 1/2.csv', mimeType: 'text/csv', text: '\uFEFFTemp °C' };

function setUpExporter() {
  const fileSystem = createFileSystem();
  let isConverting = false;
  const convert = jest.fn(async ({ html }) => {
    if (isConverting) {
      throw createNativeError('CONVERSION_IN_PROGRESS', 'Another PDF conversion is currently in progress');
    }
    isConverting = true;
    await new Promise(setImmediate);
    isConverting = false;
    const filePath = `/cache/PDF_${convert.mock.calls.length}.pdf`;
    fileSystem.files.set(filePath, Buffer.from(html));
    return { filePath };
  });
  const { pdfExporter } = loadAdapter('pdfExporter', {
    ReactNativeFs: fileSystem.module,
    HtmlToPdf: { convert },
  });
  return { pdfExporter, convert, fileSystem };
}

function setUpSharing() {
  const fileSystem = createFileSystem();
  const open = jest.fn().mockResolvedValue({ success: true });
  const RNShare = { getConstants: () => ({}), open };
  const { sharing } = loadAdapter('sharing', { ReactNativeFs: fileSystem.module, RNShare });
  return { sharing, open, fileSystem };
}

describe('pdfExporter', () => {
  it('returns a file with the requested name', async () => {
    const { pdfExporter, fileSystem } = setUpExporter();

    const file = await pdfExporter.renderPdf(LOGBOOK);

    expect(file.uri).toMatch(/^file:\/\/\/cache\/.*\/Caf%C3%A9%20%232%20logbook\.pdf$/);
    expect(fileSystem.readUri(file.uri)).toBe(LOGBOOK.html);
  });

  it.each([
    ['letter', 792, 612],
    ['a4', 842, 595],
  ])('renders %s in landscape on a white page', async (paperSize, width, height) => {
    const { pdfExporter, convert } = setUpExporter();

    await pdfExporter.renderPdf({ ...LOGBOOK, paperSize });

    expect(convert).toHaveBeenCalledWith(expect.objectContaining({ width, height, bgColor: '#FFFFFF' }));
  });

  it('gives each of two simultaneous exports its own file', async () => {
    const { pdfExporter, fileSystem } = setUpExporter();

    const files = await Promise.all(
      ['first', 'second'].map((html) => pdfExporter.renderPdf({ ...LOGBOOK, html })),
    );

    expect(files.map(({ uri }) => fileSystem.readUri(uri))).toEqual(['first', 'second']);
  });

  it('rejects when the conversion fails', async () => {
    const { pdfExporter, convert } = setUpExporter();
    convert.mockRejectedValueOnce(createNativeError('PDF_CONVERSION_TIMEOUT', 'PDF conversion timed out'));

    await expect(pdfExporter.renderPdf(LOGBOOK)).rejects.toThrow('timed out');
  });
});

describe('sharing', () => {
  it('writes text as UTF-8', async () => {
    const { sharing, fileSystem } = setUpSharing();

    const file = await sharing.writeTextFile(CSV);

    expect(fileSystem.readUri(file.uri)).toBe(CSV.text);
  });

  it('does not treat a slash in the name as a directory', async () => {
    const file = await setUpSharing().sharing.writeTextFile(CSV);

    expect(file.uri).toMatch(/\/Pool%201-2\.csv$/);
  });

  it('hands the file to the share sheet', async () => {
    const { sharing, open } = setUpSharing();
    const file = await sharing.writeTextFile(CSV);

    expect(await sharing.shareFile(file)).toBe('shared');
    expect(open).toHaveBeenCalledWith(expect.objectContaining({ urls: [file.uri], type: 'text/csv' }));
  });

  it('reports a dismissed share sheet as cancelled', async () => {
    const { sharing, open } = setUpSharing();
    open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

    expect(await sharing.shareFile(await sharing.writeTextFile(CSV))).toBe('cancelled');
  });
});
