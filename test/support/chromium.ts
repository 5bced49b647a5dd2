import { execFileSync } from 'node:child_process';

/** Launch options for the system's Chromium: `CHROMIUM_PATH`, or `chromium` on the PATH. */
export function getChromiumOptions() {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  };
}
