/** A file in the app's export folder. */
export interface ExportFile {
  /** Opens the share sheet. False if the owner closed it without sharing. */
  share(mimeType: string): Promise<boolean>;
  remove(): Promise<void>;
}

export interface OutputFile extends ExportFile {
  /** Text is written as UTF-8. */
  append(piece: string | Uint8Array): Promise<void>;
}

export interface InputFile {
  name: string;
  size: number;
  /** Gives fewer bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Drops the app's copy of the picked file. */
  release(): Promise<void>;
}

export interface Files {
  /** Starts an empty file, replacing one of that name. The name holds no path. */
  create(name: string): Promise<OutputFile>;
  /** Prints a page to `<name>.pdf`. One at a time. */
  printPdf(name: string, html: string): Promise<ExportFile>;
  /** The URL from which a page passed to `printPdf` can load a bundled font. */
  getFontUrl(fontName: string): string;
  /** Opens the system's file picker. Empty if cancelled. */
  pick(options: { several: boolean }): Promise<InputFile[]>;
  /** Removes every export file and every copy of a picked file. */
  clear(): Promise<void>;
}
