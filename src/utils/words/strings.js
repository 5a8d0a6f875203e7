import { about } from './english/about';
import { calculator } from './english/calculator';
import { data } from './english/data';
import { form } from './english/form';
import { general } from './english/general';
import { materials } from './english/materials';
import { mix } from './english/mix';
import { records } from './english/records';

const subjects = [general, form, mix, calculator, materials, records, data, about];
const gather = (pick) => Object.assign({}, ...subjects.map(pick));

/** Every word the user reads. */
export const strings = {
  ...gather((subject) => subject),
  /** By action: what its toast says when it is `done` (if anything) and when it has `failed`. */
  outcomes: gather((subject) => subject.outcomes),
  /** By action: what is shown while it takes long. */
  progress: gather((subject) => subject.progress),
  /** By a Refusal's reason. */
  refusals: gather((subject) => subject.refusals),
};
