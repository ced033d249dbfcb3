import { App } from '@/app/App';
import { registerRootComponent } from 'expo';

import { createPreviewPlatform } from './preview-platform';

const platform = createPreviewPlatform(new URLSearchParams(location.search));

registerRootComponent(() => <App platform={platform} />);
