import axios from 'axios';
import type { TokenPair } from '../src/domain/api';
import type { KioskPairing } from './browser/deviceOptions';

export interface Email {
  id: string;
  recipient: string;
  subject: string;
  text: string;
  /** The 6-digit code in the message, if it has one. */
  code: string | null;
  receivedAt: string;
}

export interface TestLogin {
  name: string;
  email: string;
  description: string;
}

export interface Seed {
  buildingName: string;
  directoryName: string;
  resident: TestLogin;
  secondResident: TestLogin;
  manager: TestLogin;
  kioskPairing: KioskPairing;
}

/** Client of `server/dev/tools.py`. */
export function createDevTools(origin: string) {
  const http = axios.create({ baseURL: `${origin}/dev` });
  return {
    getSeed: async () => (await http.get<Seed>('/seed')).data,

    /** Resolves the newest email first. */
    listEmails: async (recipient?: string) =>
      (await http.get<Email[]>('/emails', { params: { recipient } })).data,

    createSession: async (email: string) =>
      (await http.post<TokenPair>('/sessions', { email })).data,
  };
}
