import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { phoneServices } from '@/adapters/phoneServices';
import { App } from '@/App';

function PhoneApp(): ReactElement {
  return <App services={phoneServices} />;
}

registerRootComponent(PhoneApp);
