import {
  appointment,
  createPhone,
  dispatch,
  settle,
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
    const phone = createPhone();
    const manager = await signIn(phone);
    await dispatch(manager, updateWidget());

    await settle(manager.endSession(reason));

    expect(phone.widget.timeline).toEqual([]);
  });

  test('keeps an unsent draft for the next sign-in', async () => {
    const phone = createPhone();
    const manager = await signInWithUnsentDraft(phone);

    await settle(manager.endSession(reason));
    await signIn(phone);

    expect(phone.server.data.soapNotes).toMatchObject([
      {subjective: 'Sore neck'},
    ]);
  });

  test('keeps a queued action, with its time, for the next sign-in', async () => {
    const phone = createPhone();
    const manager = await signIn(phone);
    phone.server.isReachable = false;
    const startedAt = new Date().toISOString();
    await dispatch(manager, recordSessionAction('start', appointment));

    await settle(manager.endSession(reason));
    await signIn(phone);

    expect(
      phone.server.listRequests('POST /appointments/a1/start'),
    ).toMatchObject([{body: {occurredAt: startedAt}}]);
  });
});
