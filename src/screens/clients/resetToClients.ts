import {CommonActions} from '@react-navigation/native';

/** Closes every screen, since any of them may show a client who no longer exists. */
export function createResetToClientsAction(openClientId?: string) {
  const detailRoutes = openClientId
    ? [{name: 'ClientDetail', params: {clientId: openClientId}}]
    : [];
  const clientsTab = {
    name: 'ClientsTab',
    state: {routes: [{name: 'Clients'}, ...detailRoutes]},
  };
  return CommonActions.reset({
    routes: [{name: 'Tabs', state: {routes: [clientsTab]}}],
  });
}
