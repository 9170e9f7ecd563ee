/** Holds the sync secret. */
export interface Keychain {
  /** Resolves null only when no secret is stored. A read error rejects. */
  getSecret(): Promise<string | null>;
  setSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}
