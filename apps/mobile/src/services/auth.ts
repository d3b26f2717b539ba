import type { ApiClient } from '@/api/client';
import type { Schemas, Session } from '@/api/types';

export interface AuthService {
  requestSignInLink: (body: Schemas['MailRequest']) => Promise<void>;
  signInWithLink: (body: Schemas['LinkSignInRequest']) => Promise<Session>;
  signInWithCode: (body: Schemas['CodeSignInRequest']) => Promise<Session>;
  signInWithPassword: (body: Schemas['PasswordSignInRequest']) => Promise<Session>;
  requestPasswordCode: (body: Schemas['MailRequest']) => Promise<void>;
  resetPassword: (body: Schemas['PasswordResetRequest']) => Promise<Session>;
  refreshSession: (body: Schemas['RefreshTokenRequest']) => Promise<Session>;
  signOut: (body: Schemas['RefreshTokenRequest']) => Promise<void>;
}

export function createAuthService(api: ApiClient): AuthService {
  return {
    requestSignInLink: (body) => api.post('/auth/link', { body }),
    signInWithLink: (body) => api.post('/auth/link/verify', { body }),
    signInWithCode: (body) => api.post('/auth/code/verify', { body }),
    signInWithPassword: (body) => api.post('/auth/password', { body }),
    requestPasswordCode: (body) => api.post('/auth/password/code', { body }),
    resetPassword: (body) => api.post('/auth/password/reset', { body }),
    refreshSession: (body) => api.post('/auth/refresh', { body }),
    signOut: (body) => api.post('/auth/sign-out', { body }),
  };
}
