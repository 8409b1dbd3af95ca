import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { Connect, Plugin } from 'vite';
import { findChromium } from '../../scripts/chromium.mts';

async function printToPdf(html: string, format: string): Promise<Buffer> {
  const { chromium } = await import('@playwright/test');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format, landscape: true, printBackground: true });
  } finally {
    await browser.close();
  }
}

async function sendPdf(request: IncomingMessage, response: ServerResponse): Promise<void> {
  const paperSize = new URL(request.url ?? '', 'http://localhost').searchParams.get('paperSize');
  const pdf = await printToPdf(await text(request), paperSize === 'a4' ? 'A4' : 'Letter');
  response.setHeader('Content-Type', 'application/pdf').end(pdf);
}

function addRoute({ middlewares }: { middlewares: Connect.Server }): void {
  middlewares.use('/render-pdf', (request, response, next) => void sendPdf(request, response).catch(next));
}

/** Serves `POST /render-pdf`, which prints the HTML in the request's body with headless Chromium. */
export function createPdfRendererPlugin(): Plugin {
  return { name: 'pdf-renderer', configureServer: addRoute, configurePreviewServer: addRoute };
}
