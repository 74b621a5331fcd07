import type { ReactNode } from 'react';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

interface InnerScreenProps {
  title: string;
  footer?: ReactNode;
  overlay?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen with a title and a back button. */
export function InnerScreen({ title, footer, overlay, children }: InnerScreenProps): ReactNode {
  return (
    <Screen hasCornerPlanet overlay={overlay}>
      <ScreenHeader title={title} />
      <ScrollBody footer={footer}>{children}</ScrollBody>
    </Screen>
  );
}
