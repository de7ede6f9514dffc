/**
 * HTTP. Any status resolves; a request rejects only when the other end cannot
 * be reached or breaks off, or when its signal aborts.
 */
export interface Network {
  isOnline(): Promise<boolean>;
  /** For replies that fit in memory. Never follows a redirect. */
  request(request: HttpRequest, signal: AbortSignal): Promise<HttpReply>;
  /** Streams a GET straight to disk. Never follows a redirect. */
  download(request: DownloadRequest, signal: AbortSignal): Promise<HttpHead>;
}

export type HttpHeaders = Record<string, string>;

export interface HttpTarget {
  url: string;
  headers: HttpHeaders;
}

export interface HttpRequest extends HttpTarget {
  method: 'GET' | 'POST' | 'DELETE';
  body?: string;
}

export interface HttpHead {
  status: number;
  /** Names are in lower case. */
  headers: HttpHeaders;
}

export interface HttpReply extends HttpHead {
  body: string;
}

export interface DownloadRequest extends HttpTarget {
  /** Replaced by the body, whatever the status. What arrived stays on failure. */
  path: string;
  onHead(head: HttpHead): void;
}
