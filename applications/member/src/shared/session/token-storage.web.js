const KEY = 'session-token';

export const tokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  erase: async () => localStorage.removeItem(KEY),
};
