/** The path of the link with which Google returns to the app. */
export const OAUTH_REDIRECT_PATH = '/oauthredirect';

export interface SocketOptions {
  /** Sent as soon as the socket opens. */
  firstMessage: string;
  onMessage: () => void;
  /** Also called when the socket fails to open. Not called after the app has closed it. */
  onClose: (code: number) => void;
}

export interface ApiTransport {
  baseUrl: string;
  sendRequest(request: Request): Promise<Response>;
  /** Opens a WebSocket at `path` and returns the function that closes it. */
  openSocket(path: string, options: SocketOptions): () => void;
}

export interface GoogleSignIn {
  /** Resolves to Google's ID token, or to null when the user cancels. */
  requestIdToken(): Promise<string | null>;
}

/** Reads the operating system's connection state. It sends no request. */
export interface NetworkMonitor {
  checkIsOnline(): Promise<boolean>;
  addListener(listener: (isOnline: boolean) => void): void;
}

export interface SyncServices {
  transport: ApiTransport;
  googleSignIn: GoogleSignIn;
  network: NetworkMonitor;
}
