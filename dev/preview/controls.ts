import { create } from 'zustand';
import { persist } from 'zustand/middleware';

/** The switches of the toolbar. They survive a reload, which stands for restarting the app. */
export interface Controls {
  apiUrl: string;
  isPhoneSized: boolean;
  isAirplaneMode: boolean;
  isCameraDenied: boolean;
  forcesConflicts: boolean;
  forcesServerErrors: boolean;
  forcesDelays: boolean;
}

export const useControls = create<Controls>()(
  persist(
    (): Controls => ({
      apiUrl: `http://${location.hostname}:8000`,
      isPhoneSized: true,
      isAirplaneMode: false,
      isCameraDenied: false,
      forcesConflicts: false,
      forcesServerErrors: false,
      forcesDelays: false,
    }),
    { name: 'preview-controls' },
  ),
);
