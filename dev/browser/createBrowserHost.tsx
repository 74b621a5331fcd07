import { random } from '../../src/services/device/random';
import { createFakeNotifier } from '../../test/fakes/notifier';
import type { DevStateStore } from '../devState';
import type { Host } from '../host';
import { createObservable } from '../observable';
import { clock } from './clock';
import { files } from './files';
import { createLifecycle } from './lifecycle';
import { NotificationControls } from './NotificationControls';
import { ShareSheet } from './ShareSheet';
import { createSharing, type ShareRequest } from './sharing';
import { TimePicker } from './TimePicker';

export function createBrowserHost(devState: DevStateStore): Host {
  const shareRequest = createObservable<ShareRequest | null>(null);
  const notifier = createFakeNotifier(
    devState.getValue().notifier,
    (state) => void devState.update({ notifier: state }),
  );
  const lifecycle = createLifecycle();

  return {
    services: {
      clock,
      random,
      lifecycle,
      notifier,
      sharing: createSharing(shareRequest),
      files,
      TimePicker,
    },
    overlay: <ShareSheet shareRequest={shareRequest} lifecycle={lifecycle} />,
    NotificationControls: (props) => (
      <NotificationControls {...props} notifier={notifier} devState={devState} />
    ),
    isHandleHidden: new URLSearchParams(window.location.search).get('controls') === 'hidden',
  };
}
