/** Rarely seen in a genuine message: high risk alone. */
export const STRONG = 3;
/** Medium risk alone, and high with any other sign. */
export const MODERATE = 2;
/** Common in genuine messages: counts only with another sign. */
export const WEAK = 1;
