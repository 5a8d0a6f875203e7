import { createAutoScroll } from '../../src/components/fields/autoScroll';

// The scroll view here reports late or never, as a busy one does.

const viewAt = (top, height) => ({ measureLayout: (content, done) => done(0, top, 300, height) });

function formOf(height) {
  const autoScroll = createAutoScroll({ onContinues() {}, onLeastHeight() {} });
  const { ref, onLayout, onScroll } = autoScroll.scrollProps;
  const form = {
    ...autoScroll,
    y: 0,
    resize: (next) => onLayout({ nativeEvent: { layout: { height: next } } }),
    report: (y) => onScroll({ nativeEvent: { contentOffset: { y } } }),
  };
  ref({ scrollTo: ({ y }) => (form.y = y) });
  autoScroll.contentProps.onLayout({ nativeEvent: { layout: { height: 1000 } } });
  form.resize(height);
  return form;
}

test('a late report does not leave the field hidden', () => {
  const form = formOf(200);
  form.followField([viewAt(246, 50)]);
  form.resize(60);
  form.resize(200);
  form.toTop();
  expect(form.y).toBe(100);
  form.report(240);
  form.resize(60);
  expect(form.y).toBe(240);
});

test('a form that was sent to its top stays there, before it has reported', () => {
  const form = formOf(200);
  form.followField([viewAt(100, 50)]);
  form.report(80);
  form.toTop();
  form.resize(210);
  expect(form.y).toBe(0);
});

test('a revealed field stays in view until the next key', () => {
  const form = formOf(200);
  form.followField([viewAt(10, 50)]);
  form.addAnchor(viewAt(400, 96), 'coverage');
  form.reveal('coverage');
  form.resize(200);
  expect(form.y).toBe(300);
  form.noteTyping();
  expect(form.y).toBe(10);
});

test.each([0, 450, 800])('from %d, a question taller than the form is revealed at its top', (y) => {
  const form = formOf(200);
  const question = viewAt(400, 300);
  form.addQuestion(question);
  form.addAnchor(question, 'coverage');
  form.report(y);
  form.reveal('coverage');
  expect(form.y).toBe(400);
});

test('a message too far from the focused field to show with it moves nothing', () => {
  const form = formOf(200);
  form.followField([viewAt(80, 70), viewAt(100, 50)]);
  form.showMessage(viewAt(600, 100));
  expect(form.y).toBe(0);
});
