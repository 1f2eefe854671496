export type AlertsParamList = {};

export const alertsRoutes = null;
