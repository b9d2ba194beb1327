import type {
  Clipboard,
  Connectivity,
  Keychain,
} from '../../src/adapters/device';

export const keychain: Keychain = {
  getSecret: async name => localStorage.getItem(name),
  setSecret: async (name, value) => localStorage.setItem(name, value),
  deleteSecret: async name => localStorage.removeItem(name),
};

export const clipboard: Clipboard = {
  copyText: text => navigator.clipboard.writeText(text),
};

export const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    notifyListener();
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
