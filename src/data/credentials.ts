/** The bearer token of a phone's session or of a kiosk. */
export interface Credentials {
  getToken(): string | null;
  /**
   * Called when the server refuses `rejectedToken`. Resolves true when `getToken` has a newer
   * token and false when access has ended. Rejects when the server could not be asked.
   */
  renewToken(rejectedToken: string): Promise<boolean>;
}
