import { App } from '@/app/app';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';

import { useControls } from './controls';
import { PHONE_WIDTH } from './dimensions';
import { emulateLargeText } from './large-text';
import { Toolbar } from './toolbar';
import { createBrowserServices } from '../browser/services';

// A phone detaches inactive tabs by default. A browser would leave their controls focusable.
enableScreens();

const services = createBrowserServices();
if (useControls.getState().hasLargeText) emulateLargeText();

export function Preview(): ReactNode {
  const isPhoneSized = useControls((controls) => controls.isPhoneSized);
  return (
    <div
      style={{
        display: 'flex',
        flex: 1,
        flexDirection: 'column',
        minWidth: 0,
        background: '#C9CED8',
      }}
    >
      <Toolbar services={services} />
      <main
        id="app-frame"
        style={{
          display: 'flex',
          flex: 1,
          width: '100%',
          maxWidth: isPhoneSized ? PHONE_WIDTH : undefined,
          minHeight: 0,
          alignSelf: 'center',
          overflow: 'hidden',
        }}
      >
        <App services={services} />
      </main>
    </div>
  );
}
