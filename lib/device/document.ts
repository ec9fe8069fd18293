import type { ComponentType } from 'react';

export interface PickedFile {
  uri: string;
  name: string;
  /** Some file providers report no type or no size. */
  mime: string | undefined;
  size: number | undefined;
}

export type FileContent = Pick<Blob, 'size' | 'arrayBuffer'>;

export interface DocumentPickerService {
  /** Resolves to null if the user cancels. Some file providers ignore `mimeTypes`. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
}

export interface PdfViewProps {
  uri: string;
  /** Also called once the file has loaded. `page` starts at 1. */
  onPageChange: (page: number, pageCount: number) => void;
  /** The file is damaged or needs a password. */
  onError: () => void;
}

export interface DocumentServices {
  documentPicker: DocumentPickerService;
  /** Gives access to the content of a picked file, without reading it yet. */
  openPickedFile(uri: string): Promise<FileContent>;
  /** Fills its parent with the pages of a local PDF. */
  PdfView: ComponentType<PdfViewProps>;
}
