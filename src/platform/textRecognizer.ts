export interface TextRecognizer {
  /** Reads a picture on the device. Each printed row is a line, with tabs between its parts. */
  recognizeText(imageUri: string): Promise<string>;
}
