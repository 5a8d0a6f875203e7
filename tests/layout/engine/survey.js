import { PHONES, hold } from '../../support/device';
import { faults } from './faults';
import { blur, focus, frontBoxes, settle } from './native';

const TEXT_SIZES = [1, 1.3, 2];

function inputWith(testID) {
  const box = frontBoxes().find(
    ({ type, props }) => type === 'TextInput' && props.testID === testID,
  );
  if (!box) throw new Error(`There is no field ${testID}`);
  return box.element;
}

/**
 * The faults of what is on screen, on every phone, both ways round and at each text size: with the
 * keyboard down, and then with each of `fields`, by test ID, focused. `mustShow` is as for `faults`.
 */
export async function survey({ fields = [], mustShow } = {}) {
  const found = [];
  for (const phone of Object.values(PHONES).flatMap(Object.values)) {
    for (const fontScale of TEXT_SIZES) {
      const look = (state) => {
        const where = `${phone.width} × ${phone.height}, ${fontScale * 100} %, ${state}`;
        found.push(...faults(mustShow).map((fault) => `${where}: ${fault}`));
      };
      hold(phone, fontScale);
      await settle();
      look('no keyboard');
      for (const testID of fields) {
        await focus(inputWith(testID));
        look(`in ${testID}`);
      }
      blur();
    }
  }
  return found;
}
