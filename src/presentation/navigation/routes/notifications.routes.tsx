export type NotificationsParamList = {};

export const notificationsRoutes = null;
