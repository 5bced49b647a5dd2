import { createContext, useContext } from 'react';

export const EraseDeviceContext = createContext<(() => Promise<void>) | null>(null);

/** Returns the function that removes every record, photo and secret, and restarts the app at onboarding. */
export function useEraseDevice(): () => Promise<void> {
  const eraseDevice = useContext(EraseDeviceContext);
  if (!eraseDevice) throw new Error('useEraseDevice requires EraseDeviceContext');
  return eraseDevice;
}
