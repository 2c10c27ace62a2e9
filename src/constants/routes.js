/** The stack route that holds the tabs. */
export const TABS_ROUTE_NAME = 'Tabs';
export const TAB_ROUTE_NAMES = ['Home', 'Practice', 'Explorer', 'Settings'];
