import {
  getProfile,
  listSignedInDevices,
  requestSignInCode,
  signOut,
  signOutDevice,
  updateProfile,
  verifySignInCode,
} from '../../data/generated';
import type { HttpClient } from '../../data/httpClient';
import type {
  ProfileUpdate,
  SignInCodeRequest,
  SignInVerification,
} from '../../domain/api';

export function createAccountService(client: HttpClient) {
  return {
    async requestSignInCode(body: SignInCodeRequest) {
      await requestSignInCode({ client, body });
    },
    async verifySignInCode(body: SignInVerification) {
      return (await verifySignInCode({ client, body })).data;
    },
    async signOut() {
      await signOut({ client });
    },
    async getProfile() {
      return (await getProfile({ client })).data;
    },
    async updateProfile(body: ProfileUpdate) {
      return (await updateProfile({ client, body })).data;
    },
    async listDevices() {
      return (await listSignedInDevices({ client })).data;
    },
    async signOutDevice(sessionId: string) {
      await signOutDevice({ client, path: { session_id: sessionId } });
    },
  };
}
