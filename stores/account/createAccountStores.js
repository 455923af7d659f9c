export function createAccountStores({ services }) {
  return { api: { sendRequest: services.apiClient.sendRequest } };
}
