import { execFileSync } from 'node:child_process';

const READ_PAGES_SCRIPT = `
import json, sys, pypdf
pages = pypdf.PdfReader(sys.argv[1]).pages
print(json.dumps([{"text": page.extract_text(), "width": float(page.mediabox.width)} for page in pages]))
`;

/** Reads a PDF with the server's pypdf. White space is collapsed, and `width` is in points. */
export function readPdfPages(path: string): { text: string; width: number }[] {
  const command = ['--import', 'tsx', 'dev/scripts/python.mts', '-c', READ_PAGES_SCRIPT, path];
  const pages = JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' }));
  return pages.map(({ text, width }) => ({ text: text.normalize('NFKC').replace(/\s+/g, ' '), width }));
}

export function readPdfText(path: string) {
  return readPdfPages(path)
    .map(({ text }) => text)
    .join(' ');
}
