import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

import { createPreviewPlatform } from './preview-platform';

const platform = createPreviewPlatform(new URLSearchParams(location.search));

registerRootComponent(() => <App platform={platform} />);
