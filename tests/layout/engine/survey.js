import { PHONES, hold } from '../../support/device';
import { faults } from './faults';
import { blur, focus, focusedElement, frontBoxes, settle, takeMoves } from './native';

const TEXT_SIZES = [1, 1.3, 2];

export function inputWith(testID) {
  const box = frontBoxes().find(
    ({ type, props }) => type === 'TextInput' && props.testID === testID,
  );
  if (!box) throw new Error(`There is no field ${testID}`);
  return box.element;
}

/** The size of each input's text, by test ID. */
export const inputSizes = () =>
  Object.fromEntries(
    frontBoxes()
      .filter(({ type }) => type === 'TextInput')
      .map(({ props, style }) => [props.testID, style.fontSize]),
  );

const placeOf = ({ width, height }, fontScale) => `${width} × ${height}, ${fontScale * 100} %`;

/**
 * The faults of what is on screen, on every phone, both ways round and at each text size: with the
 * keyboard down, and then with each of `fields`, by test ID, focused. The last keeps the keyboard
 * through the change to the next phone or size. No input, picker or sheet may move at any step.
 * `mustShow` is as for `faults`.
 */
export async function survey({ fields = [], mustShow } = {}) {
  const found = [];
  await settle();
  takeMoves();
  for (const phone of Object.values(PHONES).flatMap(Object.values)) {
    for (const fontScale of TEXT_SIZES) {
      const look = (state, others = []) => {
        const all = new Set([
          ...takeMoves().map(({ fault }) => fault),
          ...faults(mustShow),
          ...others,
        ]);
        for (const fault of all) found.push(`${placeOf(phone, fontScale)}, ${state}: ${fault}`);
      };
      hold(phone, fontScale);
      if (focusedElement()) {
        await settle();
        look('turned or resized while typing');
      }
      await blur();
      look('no keyboard');
      const sizes = inputSizes();
      for (const testID of fields) {
        await focus(inputWith(testID));
        const resized = inputSizes()[testID] !== sizes[testID];
        look(
          `in ${testID}`,
          resized ? ['its text changed size, which ends its selection on iOS'] : [],
        );
      }
    }
  }
  await blur();
  return found;
}

/** With room to spare, with little, and with least, upright and on its side. */
const EXTREMES = [
  [PHONES.usual.upright, 1],
  [PHONES.small.upright, 1],
  [PHONES.small.upright, 2],
  [PHONES.usual.sideways, 1],
];

/**
 * Focuses a field and makes each of `changes` in turn, on several phones. Returns the first step on
 * each that moved the field or took its focus. `changes` are functions by name, and the last must
 * undo the others.
 */
export async function surveyTyping(testID, changes) {
  const found = [];
  for (const [phone, fontScale] of EXTREMES) {
    hold(phone, fontScale);
    await settle();
    takeMoves();
    const input = inputWith(testID);
    const faulty = [];
    for (const [name, change] of Object.entries({ 'a tap': () => focus(input), ...changes })) {
      await change();
      await settle();
      const move = takeMoves().find(({ element }) => element === input);
      if (move || focusedElement() !== input) faulty.push(`${name}: ${move?.fault ?? 'no focus'}`);
    }
    if (faulty.length > 0) found.push(`${placeOf(phone, fontScale)}, ${faulty[0]}`);
    await blur();
  }
  return found;
}
