import { Redirect } from 'expo-router';
import { Drawer } from 'expo-router/drawer';

import { DrawerMenu } from '@/components/shell/DrawerMenu';
import { useAppSelector } from '@/hooks/useAppStore';

export default function DrawerLayout() {
  const { user, isGuest } = useAppSelector((state) => state.services.account);
  if (!user && !isGuest) return <Redirect href="/sign-in" />;

  return (
    <Drawer
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{ headerShown: false, drawerType: 'front', drawerStyle: { width: 288 } }}
    >
      <Drawer.Screen name="index" options={{ swipeEnabled: false }} />
    </Drawer>
  );
}
