/** The phone's end of a socket, as the service sees it. */
export interface Peer {
  send(data: string | Uint8Array): void;
  close(): void;
}

/** The service's end of a socket. */
export interface SocketHandler {
  onMessage(text: string): void;
  /** Follows a close from either end, and may come twice. */
  onClose(): void;
}
