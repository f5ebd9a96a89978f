export type NotificationPermission = "granted" | "denied" | "undetermined";

/** What a tap opens: a booking, a trip's bookings or, without either id, My Trips. */
export type NotificationTarget = { tripId?: string; segmentId?: string };

export type LocalNotification = {
  /** Milliseconds since the epoch. */
  fireTime: number;
  title: string;
  body: string;
  target: NotificationTarget;
};

export type Notifier = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** Cancels whatever was scheduled before. Android shows `channelName` in its settings. */
  replaceScheduled: (notifications: LocalNotification[], channelName: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => () => void;
};
