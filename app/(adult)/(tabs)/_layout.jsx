import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBar } from '@/components/navigation/TabBar';
import { WithoutBottomInset } from '@/components/navigation/WithoutBottomInset';

export default function TabsLayout() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tabs = {
    index: { label: t('tabs.home'), icon: 'home' },
    guides: { label: t('tabs.guides'), icon: 'book-open' },
    alerts: { label: t('tabs.alerts'), icon: 'bell' },
    settings: { label: t('tabs.settings'), icon: 'settings' },
  };

  return (
    <WithoutBottomInset>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <TabBar state={state} navigation={navigation} tabs={tabs} bottomInset={insets.bottom} />
        )}
      >
        {Object.keys(tabs).map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </WithoutBottomInset>
  );
}
