import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { QueryFallback } from '../components/ui/QueryFallback';
import { colors } from '../config/theme';
import { ApplicantGate } from '../features/applicant/components/ApplicantGate';
import { AppraisalEditorScreen } from '../features/appraisals/screens/AppraisalEditorScreen';
import { QuoteScreen } from '../features/appraisals/screens/QuoteScreen';
import { BackupScreen } from '../features/backup/screens/BackupScreen';
import { RestoreBackupScreen } from '../features/backup/screens/RestoreBackupScreen';
import { useEntitlementRefresh } from '../features/billing/hooks/useEntitlementRefresh';
import { PaywallScreen } from '../features/billing/screens/PaywallScreen';
import { CustomerDetailScreen } from '../features/customers/screens/CustomerDetailScreen';
import { CustomerEditScreen } from '../features/customers/screens/CustomerEditScreen';
import { DevicesScreen } from '../features/devices/screens/DevicesScreen';
import { JoinScreen } from '../features/devices/screens/JoinScreen';
import { DocumentScreen } from '../features/documents/screens/DocumentScreen';
import { ExportsScreen } from '../features/exports/screens/ExportsScreen';
import { ArticleScreen } from '../features/feed/screens/ArticleScreen';
import { FeedScreen } from '../features/feed/screens/FeedScreen';
import { LedgerEntryScreen } from '../features/ledger/screens/LedgerEntryScreen';
import { LedgerPrintScreen } from '../features/ledger/screens/LedgerPrintScreen';
import { ShopSetupScreen } from '../features/onboarding/screens/ShopSetupScreen';
import { WelcomeScreen } from '../features/onboarding/screens/WelcomeScreen';
import { CompletionScreen } from '../features/purchase/screens/CompletionScreen';
import { ConsentScreen } from '../features/purchase/screens/ConsentScreen';
import { CustomerStepScreen } from '../features/purchase/screens/CustomerStepScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { AdditionalTermsScreen } from '../features/settings/screens/AdditionalTermsScreen';
import { LicensesScreen } from '../features/settings/screens/LicensesScreen';
import { ShopProfileScreen } from '../features/settings/screens/ShopProfileScreen';
import { SyncStatusScreen } from '../features/sync/screens/SyncStatusScreen';
import { TransactionDetailScreen } from '../features/transactions/screens/TransactionDetailScreen';
import { useDeviceRole } from '../hooks/useDeviceRole';
import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from './types';

const Stack = createNativeStackNavigator<StackRoutes>();
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

function OnboardingStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="ShopSetup" component={ShopSetupScreen} />
      <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
    </Stack.Navigator>
  );
}

function ShopStack(): ReactElement {
  useEntitlementRefresh();
  return (
    <ApplicantGate>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AppraisalEditor" component={AppraisalEditorScreen} />
        <Stack.Screen name="Quote" component={QuoteScreen} />
        <Stack.Screen name="CustomerStep" component={CustomerStepScreen} />
        <Stack.Screen name="Consent" component={ConsentScreen} />
        <Stack.Screen name="Completion" component={CompletionScreen} />
        <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
        <Stack.Screen name="Document" component={DocumentScreen} />
        <Stack.Screen name="Exports" component={ExportsScreen} />
        <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
        <Stack.Screen name="CustomerEdit" component={CustomerEditScreen} />
        <Stack.Screen name="ShopProfile" component={ShopProfileScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="Feed" component={FeedScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="LedgerEntry" component={LedgerEntryScreen} />
        <Stack.Screen name="LedgerPrint" component={LedgerPrintScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="AdditionalTerms" component={AdditionalTermsScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Navigator>
    </ApplicantGate>
  );
}

export function RootNavigator(): ReactElement {
  const deviceRole = useDeviceRole();
  if (deviceRole.data === undefined) return <QueryFallback query={deviceRole} />;
  const isOnboarded = deviceRole.data !== null;
  return (
    <NavigationContainer
      key={String(isOnboarded)}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      {isOnboarded ? <ShopStack /> : <OnboardingStack />}
    </NavigationContainer>
  );
}
