const LONG_AMOUNT = 12;

/** A Text's props for an amount. A long one is set smaller, so that it never breaks across lines. */
export const amountProps = (text) =>
  text.length > LONG_AMOUNT ? { variant: 'label', tone: 'ink' } : { variant: 'strong' };
