export type Unsubscribe = () => void;

export type GoogleCredential = { idToken: string; nonce: string };

export type SignIn = {
  /** Resolves to null when the user cancels; rejects when Google is unreachable or refuses. */
  requestCredential(): Promise<GoogleCredential | null>;
};

export type TokenStorage = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

/** Operations take effect in the order in which they are called. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** "Online" means that the API server answers, not that the phone has a network. */
export type Connectivity = {
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Checks the server now, reports the result to the subscribers and resolves to it. */
  checkIsOnline(): Promise<boolean>;
};

export type AppLifecycle = {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
};

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type PushToken = { token: string; platform: 'ios' | 'android' };

export type DeviceNotification = {
  title: string;
  body: string;
  /** JSON-serializable; passed to the tap listener. */
  data: Record<string, unknown>;
};

export type DeviceNotifications = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Rejects when the build has no push credentials or the push service is unreachable. */
  getPushToken(): Promise<PushToken>;
  show(notification: DeviceNotification): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (data: Record<string, unknown>) => void): Unsubscribe;
  setBadgeCount(count: number): Promise<void>;
  dismissAll(): Promise<void>;
};

export type FileSharing = {
  shareJson(fileName: string, content: unknown): Promise<void>;
  /** Deletes the files that `shareJson` has left on the phone. */
  deleteSharedFiles(): Promise<void>;
};

export type TextSharing = {
  shareText(text: string): Promise<void>;
};

/** A URL is null when the operator has not configured it. */
export type OperatorLinks = {
  termsUrl: string | null;
  privacyUrl: string | null;
  contactUrl: string | null;
};

/** Everything the app needs from the phone. Entry points and tests pass their own. */
export type Services = {
  apiUrl: string;
  signIn: SignIn;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  deviceNotifications: DeviceNotifications;
  fileSharing: FileSharing;
  textSharing: TextSharing;
  operatorLinks: OperatorLinks;
  createUuid(): string;
  /** The device's clock, in epoch milliseconds. */
  getCurrentTime(): number;
};
