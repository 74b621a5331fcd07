import type { ComponentType, ReactNode } from 'react';

import type { Services } from '../src/services/types';

/** What differs between a phone and a browser. */
export interface Host {
  services: Omit<Services, 'storage' | 'billing'>;
  /** System UI that the host lacks, drawn above the app. */
  overlay: ReactNode;
  NotificationControls: ComponentType<NotificationControlsProps>;
  isHandleHidden: boolean;
}

export interface NotificationControlsProps {
  closeControls: () => void;
}
