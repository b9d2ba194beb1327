import {createPhoneWithAppointment} from '../../test/fakePhone';
import {
  appointment,
  awaitWithTimers,
  dispatchAction,
  signIn,
  signInWithUnsentDraft,
} from '../../test/sessions';
import {updateWidget} from '../widget/updateWidget';
import {recordSessionAction} from './sessionActions';

describe.each([
  'signed_out',
  'token_refused',
  'subscription_inactive',
] as const)('a session that ends as %s', reason => {
  test('wipes the widget’s data', async () => {
    const phone = createPhoneWithAppointment();
    const manager = await signIn(phone);
    await dispatchAction(manager, updateWidget());

    await awaitWithTimers(manager.endSession(reason));

    expect(phone.widget.timeline).toEqual([]);
  });

  test('keeps an unsent draft for the next sign-in', async () => {
    const phone = createPhoneWithAppointment();
    const manager = await signInWithUnsentDraft(phone);

    await awaitWithTimers(manager.endSession(reason));
    await signIn(phone);

    expect(phone.server.data.soapNotes).toMatchObject([
      {subjective: 'Sore neck'},
    ]);
  });

  test('keeps a queued action, with its time, for the next sign-in', async () => {
    const phone = createPhoneWithAppointment();
    const manager = await signIn(phone);
    phone.server.isReachable = false;
    const startedAt = new Date().toISOString();
    await dispatchAction(manager, recordSessionAction('start', appointment));

    await awaitWithTimers(manager.endSession(reason));
    await signIn(phone);

    expect(
      phone.server.listRequests('POST /appointments/a1/start'),
    ).toMatchObject([{body: {occurredAt: startedAt}}]);
  });
});
