import type { PdfViewProps } from '@/lib/device/document';
import type * as PdfJs from 'pdfjs-dist';
import { type ReactNode, type UIEvent, useEffect, useEffectEvent, useRef } from 'react';

const PDFJS_DIRECTORY = '/vendor/pdfjs';
const RENDER_SCALE = 2;

async function renderPages(
  uri: string,
  onPage: (canvas: HTMLCanvasElement, page: number, pageCount: number) => void,
  signal: AbortSignal,
): Promise<void> {
  const pdfjs: typeof PdfJs = await import(/* @metro-ignore */ `${PDFJS_DIRECTORY}/pdf.min.mjs`);
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_DIRECTORY}/pdf.worker.min.mjs`;
  const loadingTask = pdfjs.getDocument({ data: await (await fetch(uri)).arrayBuffer() });
  try {
    const pdf = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
      await page.render({ canvas, viewport }).promise;
      if (signal.aborted) return;
      onPage(canvas, pageNumber, pdf.numPages);
    }
  } finally {
    await loadingTask.destroy();
  }
}

/** Stands in for react-native-pdf, with PDF.js. */
export function BrowserPdfView({ uri, onPageChange, onError }: PdfViewProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);
  const appendPage = useEffectEvent((canvas: HTMLElement, page: number, pageCount: number) => {
    container.current?.append(canvas);
    if (page === 1) onPageChange(page, pageCount);
  });

  useEffect(() => {
    const controller = new AbortController();
    const element = container.current;
    renderPages(uri, (...args) => appendPage(...args), controller.signal).catch(() =>
      reportError(),
    );
    return () => {
      controller.abort();
      element?.replaceChildren();
    };
  }, [uri]);

  function handleScroll({ currentTarget: element }: UIEvent<HTMLDivElement>): void {
    const fraction = element.scrollTop / (element.scrollHeight - element.clientHeight);
    const pageCount = element.childElementCount;
    onPageChange(1 + Math.round(fraction * (pageCount - 1)), pageCount);
  }

  return (
    <div
      ref={container}
      tabIndex={0}
      onScroll={handleScroll}
      style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}
    />
  );
}
