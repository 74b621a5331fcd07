import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';

/** Deletes the files that an earlier process left. After a failure the next share tries again. */
export function useTemporaryFileCleanup(): void {
  const { sharing } = useServices();
  useEffect(() => {
    sharing.deleteTemporaryFiles().catch(() => undefined);
  }, [sharing]);
}
