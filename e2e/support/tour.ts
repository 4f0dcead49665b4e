import { expect } from '@playwright/test';
import { observation, PLAN } from './samples';
import { API, answer, SUBMIT } from './ward-wifi';

const LONG_SURNAME = 'Wolfeschlegelsteinhausen-Featherstonehaugh';
const LONG_NAME = `Maximiliana ${LONG_SURNAME}`;
const LONG_FEEDBACK = 'You let the patient finish, and checked what she understood. '
  .repeat(40)
  .slice(0, 2000);

/** Visits every screen in each of its states, and calls `look` with the state's name. */
export async function tour({ phone, service, wifi }, look, startAt = '/') {
  await service.importRoster({
    'observers.csv': (text) => `${text}obs-09,${LONG_NAME},${LONG_SURNAME},faculty,med-1\n`,
    'rotations.csv': (text) => text.replace('Paediatrics,true,3', 'Paediatrics,true,2'),
  });
  const { page } = phone;

  await phone.launch(startAt);
  await phone.sees('Sign in with school account');
  await look('sign-in');
  wifi.on(API, answer(200, '<h1>Guest Wi-Fi</h1>'));
  await phone.tap('Sign in with school account');
  await phone.sees('You are offline');
  await look('sign-in-offline');
  wifi.mend();
  await phone.tap('Sign in with school account');
  await phone.sees('Demo school sign-in');
  await look('demo-school');
  await phone.tap('Maya Lindqvist');
  await phone.seesCount('0 / 5');
  await phone.openList();
  await look('list-empty');
  await phone.tap('Back');
  await phone.isOn('Your progress');

  const maya = await service.as('s1001');
  const inPaediatrics = { rotationId: 'paed-1', encounterTypeId: 'paed-history' };
  await maya.call('/observations', observation({ wentWell: LONG_FEEDBACK, observerId: 'obs-09' }));
  for (const observerId of ['obs-02', 'obs-02', 'obs-07']) {
    await maya.call('/observations', observation({ ...inPaediatrics, observerId }));
  }
  await phone.tap('Refresh');
  await phone.seesCount('1 / 5');
  await look('home');

  await phone.tap('Start observation');
  await phone.isOn('Start observation');
  await look('start-rotation');
  await phone.tapRow('Internal Medicine');
  await phone.sees('Which encounter?');
  await look('start-encounter');
  await phone.tapRow('Admission history');
  await phone.pickObserver(LONG_NAME);
  await look('start-observer');
  await phone.tap('Hand device to observer');
  await phone.isOn('Observer Mode');
  await look('observer');
  await phone.tap('Hand back to learner');
  await phone.sees('Write at least 20 characters');
  await look('observer-faults');
  await phone.tap('Cancel');
  await expect(phone.button('Keep writing')).toBeFocused();
  await look('observer-cancel');
  await phone.answer('Keep writing');
  await phone.tap('Comments by domain (optional)');
  await phone.write('Communication', 'Good eye contact.');
  await phone.writeFeedback();
  for (const warning of ['2 tries left', '1 try left']) {
    await phone.write('Your surname', `Wrong with ${warning}`);
    await phone.tap('Hand back to learner');
    await phone.sees(`Surname does not match. ${warning}`);
    await expect(page.locator('.faulty:focus-within')).toBeVisible();
  }
  await look('observer-mismatch');
  await phone.write('Your surname', 'Wrong again');
  await phone.tap('Hand back to learner');
  await phone.sees('Choose a different observer');
  await look('observer-another');
  await phone.pickObserver('Amara Okafor');
  await phone.tap('Continue with this observer');
  await phone.writeFeedback();
  await phone.handBack();

  await look('plan');
  await phone.write('Action plan', PLAN);
  await phone.press(page.getByRole('button', { name: 'Target date' }));
  await phone.press(page.getByRole('button', { name: /^Today/ }));
  await phone.sees('Clear date');
  await look('plan-date');
  wifi.on(SUBMIT, answer(422, { error: 'Observer no longer valid' }));
  await phone.tap('Submit');
  await phone.sees('Observer no longer valid');
  await look('plan-rejected');
  await phone.tap('Back');
  await phone.isOn('Your progress');

  wifi.on(API, answer(503, { error: 'Down' }));
  await phone.getObserved({ type: 'Arterial blood gas' });
  await phone.submitPlan();
  await phone.sees('Saved, will send when online');
  await expect(phone.text('Saved, will send when online')).toBeInViewport({ ratio: 1 });
  await look('confirmation-queued');
  await phone.done();
  await phone.handOver({ type: 'Discharge conversation' });
  await phone.cancelObserverMode();
  await look('home-offline');
  await phone.tap('Sign out');
  await expect(phone.button('Stay signed in')).toBeFocused();
  await look('sign-out');
  await phone.answer('Stay signed in');

  await phone.openList();
  await look('list');
  const details = { draft: 'Draft', rejected: 'Rejected', queued: 'Queued', long: LONG_NAME };
  for (const [name, text] of Object.entries(details)) {
    await phone.tapRow(text);
    await phone.isOn('Observation');
    await look(`detail-${name}`);
    if (name === 'draft') {
      await phone.tap('Delete');
      await expect(phone.button('Keep')).toBeFocused();
      await look('delete');
      await phone.answer('Keep');
    }
    await phone.tap('Back');
    await phone.isOn('My observations');
  }

  wifi.mend();
  await phone.tapRow('Rejected');
  await phone.tap('Edit action plan');
  await phone.tap('Submit');
  await phone.sees('Observation submitted');
  await look('confirmation');
}
