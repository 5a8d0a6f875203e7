import { AREA_UNITS, THICKNESS_UNITS, UNITS } from '../../utils/mix/units';

const units = ['%', ...Object.keys({ ...UNITS, ...AREA_UNITS, ...THICKNESS_UNITS })].join('|');

/** Splits a text so that its odd pieces are figures with their units, such as "2.9 fl oz". */
export const FIGURE_WITH_UNIT = new RegExp(`(\\d[\\d.,]* (?:US )?(?:${units})(?![a-z]))`);
