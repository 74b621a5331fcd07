import type { DevEnvironment } from '../environment';
import { useObservable } from '../observable';
import { Choice, Section } from './primitives';

export function FailureControls({ devState }: DevEnvironment): React.JSX.Element {
  const { storageFailure, stalledService, isCaptureFailing } = useObservable(devState);

  return (
    <Section title="Failures">
      <Choice
        label="Storage failure"
        options={['none', 'reads', 'writes']}
        value={storageFailure}
        onChange={(option) => void devState.update({ storageFailure: option })}
      />
      <Choice
        label="No answer from"
        options={['none', 'storage', 'store']}
        value={stalledService}
        onChange={(option) => void devState.update({ stalledService: option })}
      />
      <Choice
        label="Image capture"
        options={['succeeds', 'fails']}
        value={isCaptureFailing ? 'fails' : 'succeeds'}
        onChange={(option) => void devState.update({ isCaptureFailing: option === 'fails' })}
      />
    </Section>
  );
}
