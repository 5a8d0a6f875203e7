import { material, record } from './sampleData';

// A material and a record with the longest names and the largest figures that the app allows.

export const LONGEST = material(0, {
  name: 'Heavy-duty solvent-free epoxy floor coating, slip-resistant',
  baseParts: 1000,
  hardenerParts: 12.345,
  thinnerPct: 12.5,
  additiveName: 'Cold-weather curing agent for topcoats 2',
  additivePct: 0.4,
  decimals: 3,
  coveragePerCoat: 999.9,
  thinnerCounted: true,
  additiveCounted: true,
  additiveInKit: false,
  kitSize: 1000,
  defaultCoats: 20,
  defaultWastePct: 100,
});

export const LARGEST = record(
  1,
  {
    projectName: 'Harbour warehouse, east loading dock and the ramp beside the cold store entrance',
    colorCode: 'RAL 7035 light grey, with yellow edging',
  },
  LONGEST,
  { mode: 'area', totalAmount: null, areaM2: 1000000, coats: 20, wastePct: 100 },
);
