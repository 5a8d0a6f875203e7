import { about } from './english/about';
import { calculator } from './english/calculator';
import { data } from './english/data';
import { form } from './english/form';
import { general } from './english/general';
import { materials } from './english/materials';
import { mix } from './english/mix';
import { outcomes } from './english/outcomes';
import { records } from './english/records';

const subjects = [general, form, mix, calculator, materials, records, data, outcomes, about];

/** Every word the user reads. */
export const strings = Object.assign({}, ...subjects);
