import { createStore } from 'zustand';
import type { ApiClient } from '../../data/apiClient';
import type { TokenStorage } from '../adapters/appAdapters';
import type { PushService } from '../adapters/pushAdapters';

const SIGN_OUT_TIMEOUT_MS = 3000;

interface SessionSnapshot {
  isRestored: boolean;
  token: string | null;
  /** True if the server ended the last session, rather than the user on this phone. */
  wasRevoked: boolean;
}

export class SessionService {
  readonly store = createStore<SessionSnapshot>(() => ({ isRestored: false, token: null, wasRevoked: false }));

  constructor(
    private readonly api: ApiClient,
    private readonly tokenStorage: TokenStorage,
    private readonly push: PushService,
  ) {}

  async restoreSession(): Promise<void> {
    // An unreadable keychain entry means signing in again, not an app that never starts.
    await this.startSession(await this.tokenStorage.loadToken().catch(() => null));
  }

  async signIn(token: string): Promise<void> {
    await this.tokenStorage.saveToken(token);
    await this.startSession(token);
  }

  async signOut(): Promise<void> {
    await this.push.unregister();
    // Signing out works offline too. The server's row then stays until it expires or is revoked in Profile.
    await this.api.request('post', '/auth/sign-out', { timeoutMs: SIGN_OUT_TIMEOUT_MS }).catch(() => {});
    await this.clearSession({ wasRevoked: false });
  }

  /** Forgets a session that the server no longer accepts. */
  async endSession({ wasRevoked }: { wasRevoked: boolean }): Promise<void> {
    await this.push.unregister();
    await this.clearSession({ wasRevoked });
  }

  handleRevocation = (): Promise<void> => this.endSession({ wasRevoked: true });

  private async startSession(token: string | null): Promise<void> {
    this.store.setState({ isRestored: true, token, wasRevoked: false });
    if (token) {
      await this.push.register(token);
    }
  }

  private async clearSession({ wasRevoked }: { wasRevoked: boolean }): Promise<void> {
    this.store.setState({ token: null, wasRevoked });
    await this.tokenStorage.deleteToken();
  }
}
