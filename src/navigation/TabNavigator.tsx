import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { AppraisalsScreen } from '../features/appraisals/screens/AppraisalsScreen';
import { CustomersScreen } from '../features/customers/screens/CustomersScreen';
import { LedgerScreen } from '../features/ledger/screens/LedgerScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TransactionsScreen } from '../features/transactions/screens/TransactionsScreen';
import { TabBar } from './TabBar';
import type { TabRoutes } from './types';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Appraisals" component={AppraisalsScreen} />
      <Tabs.Screen name="Transactions" component={TransactionsScreen} />
      <Tabs.Screen name="Ledger" component={LedgerScreen} />
      <Tabs.Screen name="Customers" component={CustomersScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
