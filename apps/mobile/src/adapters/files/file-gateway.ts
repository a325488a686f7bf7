export type PickedFile =
  { status: 'picked'; bytes: Uint8Array } | { status: 'tooLarge' } | { status: 'canceled' };

/** The only way in which diary data leaves or enters the app. */
export interface FileGateway {
  /** Prints `html` to an A4 PDF and opens the share sheet. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
  shareJson: (fileName: string, json: string) => Promise<void>;
  /** Opens the system's file picker. A file above `maxByteCount` is not read. */
  pickFile: (maxByteCount: number) => Promise<PickedFile>;
  /** Deletes every copy that sharing and picking left in the app's cache. */
  deleteTemporaryFiles: () => void;
}
