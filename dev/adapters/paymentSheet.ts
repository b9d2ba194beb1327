import type {PaymentSheet} from '../../src/adapters/paymentSheet';

const SHEET_CLASS = 'payment-sheet';

/** Shows the processor's sheet in a frame, where the phone uses its in-app browser. */
export const paymentSheet: PaymentSheet = {
  openSheet(sheetUrl) {
    const dialog = Object.assign(document.createElement('dialog'), {
      className: SHEET_CLASS,
    });
    dialog.append(
      Object.assign(document.createElement('button'), {
        textContent: 'Close payment sheet',
        onclick: () => dialog.close(),
      }),
      Object.assign(document.createElement('iframe'), {
        src: sheetUrl,
        title: 'Payment sheet',
      }),
    );
    document.body.append(dialog);
    dialog.showModal();
    return new Promise(resolve =>
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve();
      }),
    );
  },
  closeSheet() {
    document.querySelector<HTMLDialogElement>(`.${SHEET_CLASS}`)?.close();
  },
};
