export type CodesParamList = {};

export const codesRoutes = null;
