import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { keepInactiveScreenLayout } from './inactive-screens';
import { createPreviewPlatform } from './preview-platform';

const platform = createPreviewPlatform(new URLSearchParams(location.search));

keepInactiveScreenLayout();
registerRootComponent(() => <App platform={platform} />);
