export type KioskManagementParamList = {};

export const kioskManagementRoutes = null;
