import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Root } from '@/app/root';

void preventAutoHideAsync();
registerRootComponent(Root);
