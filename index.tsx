import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { deviceServices } from '@/adapters/deviceServices';
import { App } from '@/App';

function PhoneApp(): ReactElement {
  return <App services={deviceServices} />;
}

registerRootComponent(PhoneApp);
