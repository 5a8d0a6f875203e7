import { AREA_UNITS, THICKNESS_UNITS, UNITS } from '../../utils/mix/units';

const FIGURE = '\\d[\\d.,]*';
const measures = Object.keys({ ...UNITS, ...AREA_UNITS, ...THICKNESS_UNITS });
const units = [...measures, '%', 'parts?', 'kits?', 'coats?', `: ${FIGURE}`].join('|');

/** Splits a text so that its odd pieces are such as "2.9 fl oz", "3 coats" or "4 : 1". */
export const FIGURE_WITH_UNIT = new RegExp(`(${FIGURE} (?:US )?(?:${units})(?![a-z]))`);
