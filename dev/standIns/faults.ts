import type { Sqlite } from '../../src/services/types';

/** Switches that make stand-ins fail. Jest sets them on the test device, and Playwright on `window.mekiki.faults`. */
export interface Faults {
  /** SQL statements that match this regular expression fail as on a full disk. */
  failingSqlPattern?: string;
  isPhotoAccessDenied?: boolean;
  isPrinterFailing?: boolean;
  isSharingFailing?: boolean;
  isFileWriteFailing?: boolean;
  isScreenLockDisabled?: boolean;
  storeFailure?: 'unreachable' | 'timeout';
  /** Ends `billing.buy` without a completed purchase. */
  purchaseStatus?: 'cancelled' | 'pending';
}

export function throwIfFailing(isFailing: boolean | undefined, message: string): void {
  if (isFailing) throw new Error(message);
}

export function addSqliteFaults(sqlite: Sqlite, faults: Faults): Sqlite {
  return {
    ...sqlite,
    async open() {
      const connection = await sqlite.open();
      return {
        ...connection,
        async query(sql, parameters) {
          const { failingSqlPattern } = faults;
          throwIfFailing(
            Boolean(failingSqlPattern && new RegExp(failingSqlPattern, 'i').test(sql)),
            'database or disk is full',
          );
          return connection.query(sql, parameters);
        },
      };
    },
  };
}
