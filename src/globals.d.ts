/** React Native provides this global and omits it from its type declarations. */
declare const performance: { now(): number };
