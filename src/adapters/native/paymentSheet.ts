import {InAppBrowser} from 'react-native-inappbrowser-reborn';
import {lightTheme} from '../../theme';
import type {PaymentSheet} from '../paymentSheet';

const {header, onHeader} = lightTheme.colors;

let isOpen = false;

export const paymentSheet: PaymentSheet = {
  async openSheet(sheetUrl) {
    isOpen = true;
    try {
      await InAppBrowser.open(sheetUrl, {
        animated: true,
        modalEnabled: true,
        dismissButtonStyle: 'close',
        preferredBarTintColor: header,
        preferredControlTintColor: onHeader,
        toolbarColor: header,
        enableDefaultShare: false,
        // A bank's app may ask for approval, and the sheet must survive the switch to it.
        forceCloseOnRedirection: false,
        showInRecents: true,
      });
    } finally {
      isOpen = false;
    }
  },
  closeSheet() {
    // On iOS, `close` dismisses whichever view controller is on top.
    if (isOpen) {
      InAppBrowser.close();
    }
  },
};
