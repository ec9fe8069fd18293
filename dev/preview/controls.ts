import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** The switches of the toolbar. They survive a reload, which stands for restarting the app. */
export interface Controls {
  apiUrl: string;
  isPhoneSized: boolean;
  hasLargeText: boolean;
  isAirplaneMode: boolean;
  isCameraDenied: boolean;
  isShutterManual: boolean;
  forcesConflicts: boolean;
  forcesServerErrors: boolean;
  forcesDelays: boolean;
  isDatabaseStalled: boolean;
  isDatabaseFailing: boolean;
  isScannerCrashing: boolean;
}

export const useControls = create<Controls>()(
  persist(
    (): Controls => ({
      apiUrl: `http://${location.hostname}:8000`,
      isPhoneSized: true,
      hasLargeText: false,
      isAirplaneMode: false,
      isCameraDenied: false,
      isShutterManual: false,
      forcesConflicts: false,
      forcesServerErrors: false,
      forcesDelays: false,
      isDatabaseStalled: false,
      isDatabaseFailing: false,
      isScannerCrashing: false,
    }),
    { name: 'preview-controls' },
  ),
);

/** What the toolbar holds in front of the camera or against the NFC reader. */
export const usePresented = create<{ code: string | null; tagId: string | null }>(() => ({
  code: null,
  tagId: null,
}));
