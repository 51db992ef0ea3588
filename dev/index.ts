import { registerRootComponent } from 'expo';

import { launchApp } from './preview/launchApp';
import { PreviewPage } from './preview/panel/PreviewPage';

const MAX_PHONE_WIDTH_PX = 600;

// A desktop window gets the control panel, which loads this page again in a frame of phone size.
if (window.innerWidth > MAX_PHONE_WIDTH_PX) {
  registerRootComponent(PreviewPage);
} else {
  launchApp();
}
