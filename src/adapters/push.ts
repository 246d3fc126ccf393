/** `undetermined` means that the app may still ask; after `denied` only the system settings can change it. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

/** The phone's push notifications. Each subscription returns the function that ends it. */
export interface PushAdapter {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Registers the phone with the push service and returns its token. Call it only after consent. */
  registerDevice(): Promise<string>;
  /** Makes the token invalid and removes the delivered messages. */
  unregisterDevice(): Promise<void>;
  /** Reports each message that arrives while the app is open. */
  subscribeToMessages(listener: () => void): () => void;
  /** Reports the data of each tapped message once, starting with the one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
}
