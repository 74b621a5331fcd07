import { useDeferredValue, type ReactNode } from 'react';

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
  // The body mounts in a second render, which yields to touches and frames.
  const hasBody = useDeferredValue(true, false);
  return (
    <Screen hasCornerPlanet overlay={overlay}>
      <ScreenHeader title={title} />
      <ScrollBody footer={footer}>{hasBody && children}</ScrollBody>
    </Screen>
  );
}
