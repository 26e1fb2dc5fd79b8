export interface Device {
  width: number;
  height: number;
  /** Heights of the status bar and of the home indicator's area. */
  insets: {top: number; bottom: number};
  /** Height of the on-screen keyboard, from the bottom edge of the screen. */
  keyboardHeight: number;
  /** The system's text size setting. */
  fontScale: number;
}

export const DEVICES = {
  phone: {
    width: 390,
    height: 844,
    insets: {top: 47, bottom: 34},
    keyboardHeight: 336,
    fontScale: 1,
  },
  smallPhone: {
    width: 360,
    height: 640,
    insets: {top: 24, bottom: 16},
    keyboardHeight: 270,
    fontScale: 1.3,
  },
  landscapePhone: {
    width: 844,
    height: 390,
    insets: {top: 0, bottom: 21},
    keyboardHeight: 209,
    fontScale: 1,
  },
  tablet: {
    width: 1180,
    height: 820,
    insets: {top: 24, bottom: 20},
    keyboardHeight: 398,
    fontScale: 1,
  },
} satisfies Record<string, Device>;

export type DeviceName = keyof typeof DEVICES;
