/** With amounts up to a million this keeps 15 significant digits, which a JSON number holds. */
export const MAX_TYPED_DECIMALS = 8;

export const MAX_MATERIALS = 1000;
export const MAX_RECORDS = 50000;
