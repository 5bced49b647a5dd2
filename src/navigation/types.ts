import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DeviceRole, FeedKind } from '../constants/enums';
import type { LedgerCriteria } from '../features/ledger/repository/ledgerRepository';
import type { DateRange } from '../utils/japanTime';

export type TabRoutes = {
  Appraisals: undefined;
  Transactions: undefined;
  Ledger: undefined;
  Customers: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  ShopSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** Without `appraisalId`, the first save creates the appraisal, with `customerId` attached if given. */
  AppraisalEditor: { appraisalId?: string; customerId?: string } | undefined;
  Quote: { appraisalId: string };
  CustomerStep: { appraisalId: string };
  Consent: { appraisalId: string };
  Completion: { appraisalId: string };
  TransactionDetail: { transactionId: string; isJustCompleted?: boolean };
  Document: { transactionId: string; kind: 'statement' | 'consent' };
  Exports: { range?: DateRange } | undefined;
  CustomerDetail: { customerId: string };
  CustomerEdit: { customerId?: string } | undefined;
  ShopProfile: undefined;
  About: undefined;
  Licenses: undefined;
  Devices: undefined;
  Join: { role: DeviceRole };
  SyncStatus: undefined;
  Feed: { kind: FeedKind };
  Article: { feedItemId: string };
  LedgerEntry: { ledgerEntryId: string };
  LedgerPrint: { criteria: LedgerCriteria };
  Backup: undefined;
  RestoreBackup: undefined;
  AdditionalTerms: undefined;
  Paywall: undefined;
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
