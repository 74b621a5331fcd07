import type { ReactNode } from 'react';

import { OverlayHost } from '../../components/OverlayHost';
import { useUserData } from '../../contexts/useUserData';
import { StepSheet } from './StepSheet';

/** Shows the sheet whenever a draft exists, including one restored at launch. */
export function StepSheetHost({ children }: { children: ReactNode }): ReactNode {
  const draft = useUserData((data) => data.stepDraft);
  return <OverlayHost overlay={draft && <StepSheet draft={draft} />}>{children}</OverlayHost>;
}
