import { Image, StyleSheet } from 'react-native';

import { SHARE_IMAGE_PIXELS, type Lifecycle } from '../../src/services/types';
import { Panel } from '../controls/Panel';
import { Note } from '../controls/primitives';
import { useObservable, type Observable } from '../observable';
import type { ShareRequest } from './sharing';

interface ShareSheetProps {
  shareRequest: Observable<ShareRequest | null>;
  lifecycle: Lifecycle;
}

/** Shows exactly what a phone's share sheet would receive. */
export function ShareSheet({ shareRequest, lifecycle }: ShareSheetProps): React.JSX.Element | null {
  const request = useObservable(shareRequest);
  if (!request) return null;
  const { content, close } = request;

  return (
    <Panel title="Share sheet" lifecycle={lifecycle} onClose={close}>
      {'text' in content ? (
        <Note>{content.text}</Note>
      ) : (
        <Image
          accessibilityLabel="Shared image"
          source={{ uri: content.imageUri }}
          style={styles.image}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  image: {
    alignSelf: 'center',
    width: SHARE_IMAGE_PIXELS.width / 4,
    height: SHARE_IMAGE_PIXELS.height / 4,
  },
});
