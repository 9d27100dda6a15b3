import { registerRootComponent } from 'expo';
import { createApp } from '@/components/App/createApp';
import { createNativeServices } from '@/services/device/native/native-services';

registerRootComponent(createApp(createNativeServices()));
