/** The browser preview's entry point: the app with stand-ins for the phone's adapters. */
import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {SessionManager} from '../src/store/SessionManager';
import {previewAdapters, previewControls} from './adapters';

declare global {
  interface Window {
    /** Drives the stand-ins from the browser console or an end-to-end test. */
    handspan: typeof previewControls;
  }
}

window.handspan = previewControls;

createRoot(document.getElementById('root')!).render(
  <App
    adapters={previewAdapters}
    sessionManager={new SessionManager(previewAdapters)}
  />,
);
