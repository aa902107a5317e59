export interface ImageCache {
  /** Downloads `url` unless it is cached, and resolves to a URI that loads without a network. */
  getLocalUri(url: string, headers: Record<string, string>): Promise<string>;
  deleteAll(): Promise<void>;
}
