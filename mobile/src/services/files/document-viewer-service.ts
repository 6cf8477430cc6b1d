export interface DocumentViewerService {
  /** Shows the PDF at an https `url` above the app. */
  openPdf(url: string): Promise<void>;
}
