/**
 * Keeps the process and its socket running while the app is closed, and after a reboot.
 * It is a foreground service on Android, and does nothing on iOS, where a push wakes the app.
 */
export interface BackgroundConnection {
  /** Each call also keeps the processor awake briefly, so that a dropped socket can reconnect. */
  startConnection(): Promise<void>;
  stopConnection(): Promise<void>;
}
