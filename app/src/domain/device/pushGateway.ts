export interface PushMessage {
  id: string;
  title: string;
  body: string;
}

export interface PushGateway {
  /** Asks for notification permission and resolves to whether it was granted. */
  register(): Promise<boolean>;
  /** Subscribes `handler` to incoming messages and returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  showLocal(notification: PushMessage): Promise<void>;
}
