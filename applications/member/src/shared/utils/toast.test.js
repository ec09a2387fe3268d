import { clearToasts, dismissToast, displayToast, useToastStore } from './toast';

function shownInTurn() {
  const messages = [];
  for (; useToastStore.getState().toast; dismissToast()) {
    messages.push(useToastStore.getState().toast.message);
  }
  return messages;
}

const onPress = () => {};
afterEach(clearToasts);

test('no run of other toasts discards one that opens something', () => {
  displayToast('campaign', { onPress });
  displayToast('back in stock', { onPress });
  displayToast('saved');
  displayToast('earned');
  expect(shownInTurn()).toEqual(['earned', 'campaign', 'back in stock']);
});

test('an Undo is not cut short by a campaign, and never comes back once replaced', () => {
  displayToast('first unit', { action: { label: 'Undo', onPress } });
  displayToast('second unit', { action: { label: 'Undo', onPress } });
  displayToast('campaign', { onPress });
  expect(shownInTurn()).toEqual(['second unit', 'campaign']);
});
