export { test } from './callFixtures';
export * from './socketFrames';
export * from './webRtc';
