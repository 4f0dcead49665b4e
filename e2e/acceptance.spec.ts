import { expect, test } from './support/fixtures';
import { observation, PLAN, TO_IMPROVE, WENT_WELL, withoutRow } from './support/samples';
import { tour } from './support/tour';

test('1. Home shows progress', async ({ phone }) => {
  await phone.signIn();
  await phone.seesCount('0 / 5');
  await phone.sees('Check requirements on the school portal');
  await phone.sees('Maya Lindqvist');
});

test('2. Observer Mode opens, five taps from Home, and a Draft exists', async ({ phone }) => {
  await phone.signIn();
  await phone.handOver({ observer: 'Inés Sánchez' });
  await phone.sees('Observer: Inés Sánchez – feedback for Maya Lindqvist, Admission history');
  await expect(phone.text('Do not enter patient names')).toHaveCount(2);
  await phone.cancelObserverMode();
  await phone.openList();
  await expect(phone.row('Inés Sánchez')).toContainText('Draft');
});

test('3. Feedback fields are required', async ({ phone }) => {
  await phone.signIn();
  await phone.handOver();
  await phone.writeFeedback({ wentWell: '' });
  await phone.tap('Hand back to learner');
  await expect(phone.field('What went well')).toBeFocused();
  await expect(phone.field('What went well')).toHaveAccessibleDescription(
    /Write at least 20 characters/,
  );
  await phone.isOn('Observer Mode');
});

test('4. A third wrong surname asks for another observer', async ({ phone }) => {
  await phone.signIn();
  await phone.handOver();
  await phone.writeFeedback({ surname: 'Sorensen' });
  await phone.tap('Hand back to learner');
  await phone.sees('Surname does not match. 2 tries left.');
  await phone.write('Your surname', 'Sorenson');
  await phone.tap('Hand back to learner');
  await phone.sees('1 try left');
  await phone.page.reload();
  await phone.field('Your surname').fill('Sorensen');
  await phone.tap('Hand back to learner');
  await phone.sees('Choose a different observer');

  await phone.pickObserver('Lars Sørensen');
  await phone.tap('Continue with this observer');
  await phone.sees('Observer: Lars Sørensen');
  await expect(phone.field('What went well')).toHaveValue(WENT_WELL);
  await expect(phone.tick).not.toBeChecked();
  await phone.tickTheBox();
  await phone.field('Your surname').fill('sorensen');
  await phone.handBack();
  expect(await phone.storedRecords()).toMatchObject([{ observerId: 'obs-03' }]);
});

test('5. Feedback is locked after hand-back, and the plan is required', async ({ phone }) => {
  await phone.signIn();
  await phone.getObserved();
  await phone.tap('Back');
  await phone.openRecord('Feedback given');
  await phone.tap('Resume');
  await phone.isOn('Learning plan');
  await phone.sees(WENT_WELL);
  await expect(phone.page.getByRole('textbox')).toHaveAccessibleName('Action plan');
  await phone.tap('Submit');
  await phone.sees('Write at least 20 characters');
  await expect(phone.field('Action plan')).toBeFocused();
});

test('6. Submitting online raises the count', async ({ phone, service }) => {
  await phone.signIn();
  await phone.getObserved();
  await phone.submitPlan();
  await phone.sees('Observation submitted');
  await phone.done();
  await phone.seesCount('1 / 5');
  await phone.openRecord('Submitted');
  await phone.sees(PLAN);
  await expect(phone.page.getByRole('button')).toHaveAccessibleName('Back');
  expect(await service.exported()).toMatchObject([
    { learnerName: 'Maya Lindqvist', wentWell: WENT_WELL, toImprove: TO_IMPROVE, actionPlan: PLAN },
  ]);
});

test('7. Submitting offline queues, and reconnecting sends', async ({ phone }) => {
  await phone.signIn();
  await phone.waitUntilInstalled();
  await phone.getObserved();
  await phone.airplaneMode(true);
  await phone.submitPlan();
  await phone.sees('Saved, will send when online');
  await phone.done();
  await phone.seesCount('0 / 5');
  await phone.seesCount('1 waiting to send');
  await phone.openList();
  await expect(phone.row('Admission history')).toContainText('Queued');
  await phone.airplaneMode(false);
  await expect(phone.row('Admission history')).toContainText('Submitted');
});

test('8. A refused record shows why, and only its plan can change', async ({ phone, service }) => {
  await phone.signIn();
  await phone.getObserved();
  await service.importRoster({ 'observers.csv': withoutRow('obs-01') });
  await phone.submitPlan();
  await phone.sees('Observer no longer valid');
  await phone.tap('Back');
  await phone.tap('Refresh');
  await phone.openRecord('Rejected');
  await phone.sees('Observer no longer valid');
  await phone.sees('The programme office can restore the observer');
  await phone.sees('Amara Okafor');
  await phone.tap('Edit action plan');
  await expect(phone.page.getByRole('textbox')).toHaveAccessibleName('Action plan');

  await service.importRoster();
  await phone.tap('Submit');
  await phone.sees('Observation submitted');
  expect(await service.exported()).toMatchObject([{ observerId: 'obs-01', actionPlan: PLAN }]);
});

test('9. A deleted Draft disappears and the count stays', async ({ phone }) => {
  await phone.signIn();
  await phone.handOver();
  await phone.cancelObserverMode();
  await phone.openRecord('Draft');
  await phone.tap('Delete');
  await phone.acceptLoss('Delete');
  await phone.isOn('My observations');
  await phone.sees('No observations yet');
  await phone.tap('Back');
  await phone.seesCount('0 / 5');
});

test('10. A met requirement is marked complete, and counts on', async ({ phone, service }) => {
  const maya = await service.as('s1001');
  for (let done = 0; done < 5; done++) await maya.call('/observations', observation());
  await phone.signIn();
  await phone.seesCount('5 / 5');
  await phone.seesCount('Complete');

  for (let done = 5; done < 7; done++) await maya.call('/observations', observation());
  await phone.tap('Refresh');
  await phone.seesCount('7 / 5');
  await expect(phone.row('Internal Medicine').getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    '1',
  );
});

test('11. No screen has a grade, score or rating', async ({ phone, service, wifi }) => {
  await tour({ phone, service, wifi }, async (state) => {
    const page = await phone.page.locator('body').ariaSnapshot();
    const controls = page.replace('No grade.', '');
    expect(controls, state).not.toMatch(/\b(grade|score|rating|stars?|spinbutton)\b/i);
    expect(controls, state).not.toMatch(/slider (?!"Select a (month|year)")/);
    expect(controls, state).not.toMatch(/radiogroup (?!"Observer")/);
  });
});
